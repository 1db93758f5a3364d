import { MissingScreen } from '@/components/missing-screen';

export default function NotFoundRoute() {
  return <MissingScreen what="page" />;
}
