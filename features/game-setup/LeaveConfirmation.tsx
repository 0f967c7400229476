import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';

/** Asks before the Back button, the back gesture or Android's back button removes the screen. */
export function LeaveConfirmation({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmDialog
      title="Leave without starting?"
      message="The teams and format you entered won't be kept."
      actions={[{ label: 'Leave', tone: 'dangerSubtle', onPress: () => leaveScreen(blockedAction) }]}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
