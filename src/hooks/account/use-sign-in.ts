import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services-context';
import type { NewProfile } from '@/services/account/account-service';

type SignInStep = 'email' | 'confirm' | 'profile';

export interface SignIn {
  /** `confirm` and `profile` follow only for an address without an account. */
  step: SignInStep;
  email: string;
  isPending: boolean;
  error: Error | null;
  submitEmail: (email: string) => void;
  confirmEmail: () => void;
  submitProfile: (profile: NewProfile) => void;
  goBack: () => void;
}

export function useSignIn(): SignIn {
  const { account } = useServices();
  const [step, setStep] = useState<SignInStep>('email');
  const [email, setEmail] = useState('');
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (input: { email: string; profile?: NewProfile }) =>
      account.signIn(input.email, input.profile),
    onSuccess(outcome) {
      if (outcome === 'unknownEmail') setStep('confirm');
    },
  });

  return {
    step,
    email,
    isPending,
    error,
    submitEmail(typedEmail) {
      // The keyboard's Go key stays enabled while the button is busy.
      if (isPending) return;
      const normalizedEmail = typedEmail.trim().toLowerCase();
      setEmail(normalizedEmail);
      mutate({ email: normalizedEmail });
    },
    confirmEmail: () => setStep('profile'),
    submitProfile: (profile) => mutate({ email, profile }),
    goBack() {
      reset();
      setStep('email');
    },
  };
}
