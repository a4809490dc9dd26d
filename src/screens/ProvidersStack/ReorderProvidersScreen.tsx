import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Text } from '../../components/common/Text';
import { showErrorToast } from '../../components/common/toast';
import { useScrollProps } from '../../components/common/useScrollProps';
import type { ScreenProps } from '../../routes/rootStack';
import { selectProviders } from '../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { reorderProviders } from '../../shared/redux/practices/providerThunks';
import { DraggableRow } from './reorder/DraggableRow';
import { moveId } from './reorder/moveId';
import { ReorderRowContent } from './reorder/ReorderRowContent';
import { useDragScroll } from './reorder/useDragScroll';

export function ReorderProvidersScreen({
  navigation,
}: ScreenProps<'ReorderProviders'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const providers = useAppSelector(selectProviders);
  const savedOrder = providers.map(provider => provider.id);
  const visibleOrder = useSharedValue(savedOrder);
  // Every row is as tall as the tallest, so that an offset divided by this is an index.
  const [rowPitches, setRowPitches] = useState<Record<string, number>>({});
  const rowPitch = Math.max(0, ...Object.values(rowPitches));
  const scrollProps = useScrollProps();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const dragScroll = useDragScroll(scrollViewRef);

  useEffect(
    () => visibleOrder.set(providers.map(provider => provider.id)),
    [providers, visibleOrder],
  );

  function saveOrder(orderedIds: string[]): void {
    dispatch(reorderProviders(orderedIds)).catch(() => {
      visibleOrder.set(savedOrder);
      showErrorToast(t('records.saveFailed'));
    });
  }

  function moveProvider(id: string, index: number): void {
    saveOrder(moveId(savedOrder, id, index));
    AccessibilityInfo.announceForAccessibility(
      t('providers.reorder.position', { position: index + 1, total: providers.length }),
    );
  }

  return (
    <ScreenFrame
      title={t('providers.reorder.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Animated.ScrollView {...scrollProps} ref={scrollViewRef}>
        <Column gap="md">
          <Text color="textMuted">{t('providers.reorder.hint')}</Text>
          <View style={{ height: providers.length * rowPitch }}>
            {providers.map((provider, index) => (
              <DraggableRow
                key={provider.id}
                id={provider.id}
                visibleOrder={visibleOrder}
                rowPitch={rowPitch}
                dragScroll={dragScroll}
                onMeasure={pitch =>
                  setRowPitches(pitches => ({ ...pitches, [provider.id]: pitch }))
                }
                onDrop={saveOrder}
              >
                <ReorderRowContent
                  provider={provider}
                  isFirst={index === 0}
                  isLast={index === providers.length - 1}
                  onMove={indexOffset => moveProvider(provider.id, index + indexOffset)}
                />
              </DraggableRow>
            ))}
          </View>
        </Column>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
