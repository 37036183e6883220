import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/controls/option';
import { CONTENT_PADDING } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { describeParentTarget } from '@/i18n/pedigreeLabels';
import type { LinkSuggestion } from '@/models/pedigree/linkSuggestions';
import { GENERATION_COUNTS, type PedigreeSlot } from '@/models/pedigree/pedigree';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AddBox, PedigreeBox } from './PedigreeBox';
import { useParentLinker } from './useParentLinker';

const BOX_GAP = SPACING.xs;
/** Fits a word of about twelve letters at the normal text size. */
const MIN_BOX_WIDTH = 106;
const [DEFAULT_GENERATION_COUNT] = GENERATION_COUNTS;

/** The columns share the screen's width, and scroll sideways where that would make them too narrow. */
function useBoxWidth(generationCount: number): number {
  const { textScale } = useTheme();
  const availableWidth = useWindowDimensions().width - 2 * CONTENT_PADDING.paddingHorizontal;
  const fittingWidth = (availableWidth + BOX_GAP) / generationCount - BOX_GAP;
  return Math.max(MIN_BOX_WIDTH * textScale, Math.floor(fittingWidth));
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
  const openHorse = useOpenHorse();
  const showMenu = useShowMenu();
  const { addAncestor, openPicker, pickerSheet } = useParentLinker();
  const [generationCount, setGenerationCount] = useState<number>(DEFAULT_GENERATION_COUNT);
  const [isGenerationSheetOpen, setIsGenerationSheetOpen] = useState(false);
  const [contentWidth, setContentWidth] = useState(0);
  const isScrollable = contentWidth > Math.ceil(useWindowDimensions().width);
  const boxWidth = useBoxWidth(generationCount);
  const formatGenerationCount = (count: number): string => t('pedigree:chart.generations', { count });

  function openSlot({ role, offspring, horse, name }: PedigreeSlot): void {
    if (horse) return openHorse(horse.id);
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

  /** `generation` is that of the parents. A name-only slot has to become a horse before it can have any. */
  function renderParents(slot: PedigreeSlot, generation: number): ReactElement | null {
    if (slot.horse) return renderSlots(slot.parents, generation);
    // Each further generation of placeholders would double the chart's height.
    if (slot.name === null) return generation > DEFAULT_GENERATION_COUNT ? null : renderSlots(slot.parents, generation);
    const label = t('pedigree:chart.addParents');
    return (
      <AddBox
        label={label}
        accessibilityLabel={`${slot.name}: ${label}`}
        width={boxWidth}
        onPress={() => openSlot(slot)}
      />
    );
  }

  function renderSlots(slots: PedigreeSlot[], generation: number): ReactElement {
    return (
      <View style={styles.pair}>
        {slots.map((slot) => (
          <View key={slot.role} style={styles.branch}>
            <PedigreeBox slot={slot} width={boxWidth} onPress={() => openSlot(slot)} />
            {generation < generationCount && renderParents(slot, generation + 1)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Section
      title={title}
      action={{ label: formatGenerationCount(generationCount), onPress: () => setIsGenerationSheetOpen(true) }}
    >
      {isScrollable && (
        <AppText variant="caption" color="secondaryText">
          {t('pedigree:chart.scrollHint')}
        </AppText>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        style={styles.scroller}
        contentContainerStyle={styles.chart}
      >
        {renderSlots(tree, 1)}
      </ScrollView>
      <AppText variant="caption" color="secondaryText">
        {t('pedigree:chart.hint')}
      </AppText>
      {pickerSheet}
      {isGenerationSheetOpen && (
        <OptionSheet<number>
          label={t('pedigree:chart.generationsLabel')}
          options={createOptions(GENERATION_COUNTS, formatGenerationCount)}
          value={generationCount}
          onChange={setGenerationCount}
          onClose={() => setIsGenerationSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -CONTENT_PADDING.paddingHorizontal },
  chart: { paddingHorizontal: CONTENT_PADDING.paddingHorizontal },
  pair: { gap: BOX_GAP },
  branch: { flexGrow: 1, flexDirection: 'row', gap: BOX_GAP },
});
