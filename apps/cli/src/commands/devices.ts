import type { Command } from 'commander';
import { withDevice } from '../device/open.ts';
import { findById } from '../input/id.ts';
import { deviceLine } from '../show/account.ts';
import { wrongUsage } from '../terminal/failure.ts';
import { examples } from '../terminal/help.ts';
import type { Output } from '../terminal/output.ts';

export function addDeviceCommands(program: Command, output: Output): void {
  program
    .command('devices')
    .description('list the devices that are signed in to your account')
    .option('--sign-out <id>', 'sign that device out first')
    .addHelpText('after', examples('nudge devices', 'nudge devices --sign-out 5be1'))
    .action(({ signOut }: { signOut?: string }) =>
      withDevice(async ({ engine, me }) => {
        if (signOut !== undefined) {
          const { id } = findById(signOut, await engine.account.listDevices(), 'device');
          if (id === me.deviceId) throw wrongUsage('That is this device. To sign it out: nudge logout');
          await engine.account.revokeDevice(id);
        }
        const devices = await engine.account.listDevices();
        await output.print(
          devices.map((device) => ({ ...device, current: device.id === me.deviceId })),
          devices.map((device) => deviceLine(engine, device)),
        );
      }),
    );
}
