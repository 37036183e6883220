import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { RouteProps } from '@/screens/routes';
import { useServices } from '@/services/Services';

export function ImageViewerScreen({ route }: RouteProps<'ImageViewer'>): ReactElement {
  const { path, title } = route.params;
  const { t } = useLocalization();
  const { fileStore } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <StackScreen hasCloseButton title={title}>
      {hasFailed ? (
        <ScrollContent>
          <EmptyState
            icon="image-broken-variant"
            title={t('horses:photo.missingTitle')}
            message={t('horses:photo.missingMessage')}
          />
        </ScrollContent>
      ) : (
        <View style={styles.viewport}>
          <ImageZoom uri={fileStore.getUri(path)} alt={title} isDoubleTapEnabled onError={() => setHasFailed(true)} />
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
});
