import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listOpeningRulesOptions, type OpeningRuleResponse } from '@/api';

export function useOpeningRulesQuery(
  activityId: string,
): UseQueryResult<OpeningRuleResponse[], unknown> {
  return useQuery({
    ...listOpeningRulesOptions({ query: { activityId } }),
    select: (page) => page.items,
  });
}
