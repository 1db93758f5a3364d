import { MissingScreen } from '@/screens/missing-screen';

export default function NotFoundRoute() {
  return <MissingScreen what="page" />;
}
