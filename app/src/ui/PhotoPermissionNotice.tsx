import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { showFailure } from './actions';
import { Notice } from './Notice';

const STEPS =
  Platform.OS === 'ios' ? 'choose Photos and allow access' : 'choose Permissions, then Photos, and allow access';

/** For when `pickPhoto` answers 'denied', which it never does on the web. */
export function PhotoPermissionNotice(): ReactNode {
  return (
    <Notice
      mood="caution"
      title="Flipwright cannot see your photos"
      message={`To add a photo, open Settings, ${STEPS}. Then come back and try again.`}
      actions={[{ label: 'Open Settings', onPress: () => void Linking.openSettings().catch(showFailure) }]}
    />
  );
}
