import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { StackScreen } from '@/components/layout/Screen';
import { QueryScreen } from '@/components/states/QueryView';
import { useHorseDetail } from '@/hooks/horses';
import { useStallionCoverings } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import type { RouteProps } from '@/screens/routes';

import type { HorseSection } from '../routes';
import { HorseHeader } from './HorseHeader';
import { HorseMenu } from './HorseMenu';
import { listSections } from './sections';
import { SectionTabBar } from './SectionTabBar';

const SectionTabs = createMaterialTopTabNavigator<Record<HorseSection, undefined>>();

interface HorseDetailViewProps {
  horse: HorseDetail;
  initialSection?: HorseSection;
  isFormerSire?: boolean;
}

function HorseDetailView({ horse, initialSection, isFormerSire = false }: HorseDetailViewProps): ReactElement {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const sections = listSections(horse, isFormerSire);
  return (
    <StackScreen hasProminentTitle title={horse.name} actions={<HorseMenu horse={horse} />}>
      <HorseHeader horse={horse} />
      <SectionTabs.Navigator
        initialRouteName={sections.find(({ name }) => name === initialSection)?.name}
        initialLayout={{ width }}
        backBehavior="none"
        screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
        tabBar={(props) => <SectionTabBar {...props} />}
      >
        {sections.map(({ name, Content }) => (
          <SectionTabs.Screen key={name} name={name} options={{ title: t(`horses:sections.${name}`) }}>
            {() => <Content horse={horse} />}
          </SectionTabs.Screen>
        ))}
      </SectionTabs.Navigator>
    </StackScreen>
  );
}

/** A gelding's sections depend on whether he covered mares as a stallion. */
function GeldingDetailView(props: HorseDetailViewProps): ReactElement {
  return (
    <QueryScreen query={useStallionCoverings(props.horse.id)}>
      {({ coverings }) => <HorseDetailView {...props} isFormerSire={coverings.length > 0} />}
    </QueryScreen>
  );
}

export function HorseDetailScreen({ route }: RouteProps<'HorseDetail'>): ReactElement {
  const { horseId, section } = route.params;
  const horseQuery = useHorseDetail(horseId);
  return (
    <QueryScreen query={horseQuery}>
      {(horse) => {
        const DetailView = horse.sex === 'gelding' ? GeldingDetailView : HorseDetailView;
        return <DetailView key={horse.id} horse={horse} initialSection={section} />;
      }}
    </QueryScreen>
  );
}
