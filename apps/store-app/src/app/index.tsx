import { Redirect } from 'expo-router';
import { useArea } from '@/stores/session';

const HOMES = {
  signed_out: '/sign-in',
  joining: '/join',
  store: '/leads',
  manufacturer: '/mfr/cockpit',
};

export default function Home() {
  return <Redirect href={HOMES[useArea()]} />;
}
