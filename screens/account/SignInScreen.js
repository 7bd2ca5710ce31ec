import { useState } from 'react';
import { useSelector } from 'react-redux';

import { normalizeEmail } from '../../src/account/inputRules';
import { useSignIn } from '../../src/account/useSignIn';
import { selectUser } from '../../src/owner/ownerSlice';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import { useLeaveSignIn } from './useLeaveSignIn';

const SignInScreen = ({ navigation }) => {
  const expiredUser = useSelector(selectUser);
  const leaveSignIn = useLeaveSignIn();
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  // The mutation is here, so that it still ends the sign-in after Back has closed the code step.
  const verification = useSignIn();

  const handleSignedIn = (user) =>
    user.displayName ? leaveSignIn() : navigation.replace('DisplayName');

  const handleSubmitCode = (code) =>
    verification.mutate({ email: normalizeEmail(email), code }, { onSuccess: handleSignedIn });

  const handleCodeSent = () => {
    if (verification.isError) verification.reset();
    setIsCodeSent(true);
  };

  return isCodeSent ? (
    <CodeStep
      email={normalizeEmail(email)}
      verification={verification}
      onSubmit={handleSubmitCode}
      onBack={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={handleCodeSent} />
  );
};

export default SignInScreen;
