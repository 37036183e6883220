import { joinFacts } from '@/i18n/formatters';
import { useTheme } from '@/theme/ThemeProvider';

/** Returns `joinFacts`, except that a compact layout gives each fact its own line, so that no date wraps midway. */
export function useFormatFacts(): typeof joinFacts {
  const { isCompact } = useTheme();
  return isCompact ? (...facts) => facts.filter(Boolean).join('\n') : joinFacts;
}
