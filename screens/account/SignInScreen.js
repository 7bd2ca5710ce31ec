import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectUser } from '../../src/owner/ownerSlice';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import { useLeaveSignIn } from './useLeaveSignIn';

const SignInScreen = ({ navigation }) => {
  const expiredUser = useSelector(selectUser);
  const leaveSignIn = useLeaveSignIn();
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleSignedIn = (user) =>
    user.displayName ? leaveSignIn() : navigation.replace('DisplayName');

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} onSignedIn={handleSignedIn} />
  ) : (
    <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={() => setIsCodeSent(true)} />
  );
};

export default SignInScreen;
