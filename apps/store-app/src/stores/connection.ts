import { create } from 'zustand';

export const useConnection = create(() => ({
  /** The device has a network. */
  connected: true,
  /** Our server answered the last call. */
  reachable: true,
  /** Changes are being pushed to this device. */
  live: false,
}));

export const useOnline = () => useConnection((state) => state.connected && state.reachable);

export const useLive = () => useConnection((state) => state.connected && state.live);
