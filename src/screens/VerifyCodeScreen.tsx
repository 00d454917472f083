import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';

import { CodeForm } from '../components/auth/CodeForm';
import { codeRequestAtom } from '../state/signIn';

export function VerifyCodeScreen() {
  const codeRequest = useAtomValue(codeRequestAtom);
  return codeRequest ? <CodeForm codeRequest={codeRequest} /> : <Redirect href="/sign-in" />;
}
