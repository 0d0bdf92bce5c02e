import { emailSchema } from '@solemap/core';
import { Redirect } from 'expo-router';
import { type FC, useState } from 'react';

import { getEmailDraft } from '@/stores/auth';

import { ResetPasswordForm } from './components/reset-password-form';

export const ResetPasswordScreen: FC = () => {
    const [email] = useState(() => emailSchema.safeParse(getEmailDraft()).data);
    return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
};
