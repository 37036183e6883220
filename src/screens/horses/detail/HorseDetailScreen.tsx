import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { StackScreen } from '@/components/layout/Screen';
import { QueryScreen } from '@/components/states/QueryView';
import { useHorseDetail } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import type { RouteProps } from '@/screens/routes';

import type { HorseSection } from '../routes';
import { HorseHeader } from './HorseHeader';
import { HorseMenu } from './HorseMenu';
import { listSections } from './sections';
import { SectionTabBar } from './SectionTabBar';

const SectionTabs = createMaterialTopTabNavigator<Record<HorseSection, undefined>>();

function HorseDetailView({
  horse,
  initialSection,
}: {
  horse: HorseDetail;
  initialSection?: HorseSection;
}): ReactElement {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const sections = listSections(horse);
  return (
    <StackScreen title="" actions={<HorseMenu horse={horse} />}>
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

export function HorseDetailScreen({ route }: RouteProps<'HorseDetail'>): ReactElement {
  const { horseId, section } = route.params;
  const horseQuery = useHorseDetail(horseId);
  return (
    <QueryScreen query={horseQuery}>
      {(horse) => <HorseDetailView horse={horse} initialSection={section} />}
    </QueryScreen>
  );
}
