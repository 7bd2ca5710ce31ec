import { Alert, Button, Card, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLogin } from 'react-admin';

import { sendBody } from '../api/client';
import { BANNER_COLOR } from '../theme';
import Mascot from '../ui/Mascot';

const SignInScreen = () => {
  const signIn = useLogin();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async () => {
      if (isCodeSent) return signIn({ email, code });
      await sendBody('/auth/code', { email });
      return setIsCodeSent(true);
    },
  });

  const handleSubmit = (event) => {
    event.preventDefault();
    mutate();
  };

  const handleRestart = () => {
    reset();
    setCode('');
    setIsCodeSent(false);
  };

  return (
    <Stack component="main" sx={{ minHeight: '100vh', bgcolor: BANNER_COLOR, px: 2 }}>
      <Card sx={{ m: 'auto', width: '100%', maxWidth: 420 }}>
        <Stack component="form" onSubmit={handleSubmit} alignItems="center" gap={2} sx={{ p: 4 }}>
          <Mascot size={120} />
          <Typography variant="h1">Moyna console</Typography>
          <Typography color="text.secondary" align="center" sx={{ overflowWrap: 'anywhere' }}>
            {isCodeSent
              ? `Enter the six-digit code that we sent to ${email}.`
              : 'For editors. We will email you a sign-in code.'}
          </Typography>
          {isCodeSent ? (
            <TextField
              key="code"
              label="Code"
              value={code}
              onChange={({ target }) => setCode(target.value)}
              autoComplete="one-time-code"
              slotProps={{ htmlInput: { inputMode: 'numeric', maxLength: 32 } }}
              autoFocus
              required
            />
          ) : (
            <TextField
              key="email"
              label="Email address"
              type="email"
              value={email}
              onChange={({ target }) => setEmail(target.value)}
              autoComplete="email"
              autoFocus
              required
            />
          )}
          {error && <Alert severity="error">{error.message}</Alert>}
          <Button type="submit" variant="contained" size="large" loading={isPending} fullWidth>
            {isCodeSent ? 'Sign in' : 'Send code'}
          </Button>
          {isCodeSent && <Button onClick={handleRestart}>Get a new code</Button>}
        </Stack>
      </Card>
    </Stack>
  );
};

export default SignInScreen;
