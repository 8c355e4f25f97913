import { type Delivery, type Opened, openEnvelope } from '@nudge/protocol/envelope';
import { expose } from 'comlink';
import { loadSodium } from '@/platform/sodium.web';

const loading = loadSodium();

async function open(deliveries: Delivery[]): Promise<Opened[]> {
  const sodium = await loading;
  return deliveries.map((delivery) => openEnvelope(sodium, delivery));
}

expose({ open });
