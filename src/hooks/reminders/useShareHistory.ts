import { exportAccountHistory, exportTabletHistory } from '@/apis/generated';
import { getDeviceTimezone, getLocalDate, MINUTE_MS } from '@/domain/time';

import { useGetCurrentTime } from '../useClock';
import { useServices } from '../useServices';

const BYTE_ORDER_MARK = '\uFEFF';

/** Returns a function that shares the history of `tabletId`, or of every tablet without it. */
export function useShareHistory(tabletId?: string): (dayCount: number) => Promise<void> {
  const { fileSharing } = useServices();
  const getCurrentTime = useGetCurrentTime();

  return async (dayCount) => {
    // The generated `responseType: 'text'` would leave a refusal's JSON body unparsed.
    const options = { query: { day_count: dayCount }, timeout: MINUTE_MS, responseType: undefined };
    const { data } = await (tabletId
      ? exportTabletHistory({ ...options, path: { tablet_id: tabletId } })
      : exportAccountHistory(options));
    const today = getLocalDate(getCurrentTime(), getDeviceTimezone());
    // Decoding the response can drop the mark, which Excel needs in order to read UTF-8.
    const content = data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data;
    await fileSharing.shareCsv(`kinlight-history-${today}.csv`, content);
  };
}
