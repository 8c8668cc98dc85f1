import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
import { translator } from '@/i18n';
import { toast } from '@/ui/toast';
import { ownerOf, useSession } from './session';

const useCopies = create<Record<string, unknown>>(() => ({}));

const prefixOf = (owner: string) => `copy:v1:${owner}:`;

export async function restoreWorkingCopies(owner: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(owner)));
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const copies = rows.map(([key, json]): [string, unknown] => [key, JSON.parse(json ?? 'null')]);
  useCopies.setState(Object.fromEntries(copies), true);
}

/** Unsaved work that outlives the screen and the app. Setting `undefined` forgets it. */
export function useWorkingCopy<T>(name: string): [T | undefined, (copy: T | undefined) => void] {
  const key = prefixOf(useSession(ownerOf)) + name;
  const setCopy = useCallback(
    (copy: T | undefined) => {
      useCopies.setState({ [key]: copy });
      const stored =
        copy === undefined
          ? AsyncStorage.removeItem(key)
          : AsyncStorage.setItem(key, JSON.stringify(copy));
      stored.catch(() => toast.error(translator()('sync.deviceFull')));
    },
    [key],
  );
  return [useCopies((copies) => copies[key] as T | undefined), setCopy];
}
