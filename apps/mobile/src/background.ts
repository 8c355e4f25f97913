import '@/engine/location-task';
import '@/engine/push-task';
import { onEngineOpened } from '@/engine/engine';
import { keepWidget } from '@/features/widget';
import { keepLedger } from '@/platform/phone/ledger';

// A push, a position or a widget can start a phone's JavaScript without a screen, and then no route is loaded.
onEngineOpened(keepLedger);
onEngineOpened(keepWidget);
