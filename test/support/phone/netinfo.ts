import { phone } from './device';

let reachabilityShouldRun = () => true;

async function refresh() {
  if (reachabilityShouldRun()) throw new Error('NetInfo would poll its third-party URL');
  return { isConnected: phone.online, isInternetReachable: false };
}

export default {
  configure(configuration: { reachabilityShouldRun?: () => boolean }) {
    reachabilityShouldRun = configuration.reachabilityShouldRun ?? (() => true);
  },
  refresh,
};
