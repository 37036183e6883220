import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { CONTENT_PADDING } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeParentTarget } from '@/i18n/pedigreeLabels';
import type { LinkSuggestion } from '@/models/pedigree/linkSuggestions';
import { GENERATION_COUNTS, type PedigreeSlot } from '@/models/pedigree/pedigree';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { PedigreeBox } from './PedigreeBox';
import { useParentLinker } from './useParentLinker';

const BOX_GAP = SPACING.xs;
/** Fits a word of about twelve letters at the normal text size. */
const MIN_BOX_WIDTH = 106;
const [DEFAULT_GENERATION_COUNT] = GENERATION_COUNTS;

/** The columns share the screen's width, and scroll sideways where that would make them too narrow. */
function useChartLayout(generationCount: number): { boxWidth: number; isScrollable: boolean } {
  const { textScale } = useTheme();
  const availableWidth = useWindowDimensions().width - 2 * CONTENT_PADDING.paddingHorizontal;
  const fittingWidth = (availableWidth + BOX_GAP) / generationCount - BOX_GAP;
  const minWidth = MIN_BOX_WIDTH * textScale;
  return {
    boxWidth: Math.max(minWidth, fittingWidth),
    isScrollable: fittingWidth < minWidth,
  };
}

interface PedigreeChartProps {
  title: string;
  tree: PedigreeSlot[];
  suggestions: LinkSuggestion[];
}

export function PedigreeChart({ title, tree, suggestions }: PedigreeChartProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();
  const showMenu = useShowMenu();
  const { addAncestor, openPicker, pickerSheet } = useParentLinker();
  const [generationCount, setGenerationCount] = useState<number>(DEFAULT_GENERATION_COUNT);
  const { boxWidth, isScrollable } = useChartLayout(generationCount);

  function openSlot({ role, offspring, horse, name }: PedigreeSlot): void {
    if (horse) return navigation.push('HorseDetail', { horseId: horse.id });
    if (!offspring) return;
    const target = { role, offspring: [offspring] };
    if (name === null) return openPicker(target);
    const suggestion = suggestions.find(
      (item) => item.role === role && item.offspring.some(({ id }) => id === offspring.id),
    );
    if (suggestion?.candidates.length) return openPicker({ ...target, candidates: suggestion.candidates });
    showMenu({
      title: describeParentTarget(localization, target),
      items: [
        { icon: 'plus', label: t('pedigree:links.addAncestor', { name }), onPress: () => addAncestor(target, name) },
        {
          icon: 'pencil-outline',
          label: t('pedigree:links.editOffspring', { name: offspring.name }),
          onPress: () => navigation.navigate('HorseEditor', { horseId: offspring.id }),
        },
      ],
    });
  }

  function renderSlots(slots: PedigreeSlot[], generation: number): ReactElement {
    return (
      <View style={styles.pair}>
        {slots.map((slot) => (
          <View key={slot.role} style={styles.branch}>
            <PedigreeBox slot={slot} width={boxWidth} onPress={() => openSlot(slot)} />
            {generation < generationCount && renderSlots(slot.parents, generation + 1)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Section title={title}>
      <SegmentedControl<number>
        label={t('pedigree:chart.generationsLabel')}
        options={createOptions(GENERATION_COUNTS, (count) => t('pedigree:chart.generations', { count }))}
        value={generationCount}
        onChange={setGenerationCount}
      />
      {isScrollable && (
        <AppText variant="caption" color="secondaryText">
          {t('pedigree:chart.scrollHint')}
        </AppText>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.scroller}
        contentContainerStyle={styles.chart}
      >
        {renderSlots(tree, 1)}
      </ScrollView>
      <AppText variant="caption" color="secondaryText">
        {t('pedigree:chart.hint')}
      </AppText>
      {pickerSheet}
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -CONTENT_PADDING.paddingHorizontal },
  chart: { paddingHorizontal: CONTENT_PADDING.paddingHorizontal },
  pair: { gap: BOX_GAP },
  branch: { flexGrow: 1, flexDirection: 'row', gap: BOX_GAP },
});
