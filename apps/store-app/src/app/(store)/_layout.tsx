import { Stack } from 'expo-router';
import { AppStack } from '@/features/shell/app-stack';
import { Workspace } from '@/features/shell/workspace';

export default function StoreLayout() {
  return (
    <Workspace>
      <AppStack>
        <Stack.Screen name="(tabs)" />
      </AppStack>
    </Workspace>
  );
}
