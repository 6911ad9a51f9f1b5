import type { Tabs } from './tabs-types';

const channel = new BroadcastChannel('racetrack');

export const tabs: Tabs = {
  // Plain-HTTP origins have no Web Locks. Two tabs may then both send a write, which its key makes harmless.
  exclusive: async (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work()),

  announce: (key) => channel.postMessage(key),

  onAnnounced(listener) {
    const hear = ({ data }: MessageEvent<string>) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
