import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../routes/rootStack';
import { useAppStore } from '../../shared/redux/hooks';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { NewsConsentStep } from './components/NewsConsentStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const store = useAppStore();
  const [step, setStep] = useState<'email' | 'code' | 'newsConsent'>('email');
  const [email, setEmail] = useState(store.getState().account.user?.email ?? '');

  // The user may have left while the server or the permission prompt was answering.
  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSignedIn(): void {
    if (store.getState().account.hasNewsConsent === null) {
      setStep('newsConsent');
    } else {
      closeScreen();
    }
  }

  switch (step) {
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          onCodeSent={address => {
            setEmail(address);
            setStep('code');
          }}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onSignedIn={handleSignedIn}
          onChangeEmail={() => setStep('email')}
        />
      );
    case 'newsConsent':
      return <NewsConsentStep onAnswered={closeScreen} />;
  }
}
