import type { ReactElement } from 'react';
import { CodeStep } from './CodeStep';
import { DeviceStep } from './DeviceStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { useSignIn } from './useSignIn';

const steps = { email: EmailStep, code: CodeStep, name: NameStep, choose_device: DeviceStep };

export function WelcomeScreen(): ReactElement {
  const signIn = useSignIn();
  const Step = steps[signIn.step];
  return <Step signIn={signIn} />;
}
