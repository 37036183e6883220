import { SeasonBoardScreen } from '@/screens/season/board/SeasonBoardScreen';
import { MareExamEditorScreen } from '@/screens/season/exam/MareExamEditorScreen';
import { SeasonStatisticsScreen } from '@/screens/season/SeasonStatisticsScreen';

import { EDITOR_OPTIONS, Stack } from './stack';

export const seasonScreens = (
  <>
    <Stack.Screen name="SeasonBoard" component={SeasonBoardScreen} />
    <Stack.Screen name="SeasonStatistics" component={SeasonStatisticsScreen} />
    <Stack.Screen name="MareExamEditor" component={MareExamEditorScreen} options={EDITOR_OPTIONS} />
  </>
);
