import { getMadridDay } from '@cercavila/functions/domain';

const MAX_UNCOLLAPSED_ONGOING_COUNT = 3;
const MAX_PREVIEW_COUNT = 3;

function buildActivityRow(sectionName, activity) {
  return { type: 'activity', key: `${sectionName}-${activity.id}`, activity };
}

/** Ends a section that has more matches than items. A cached section has no hasNextPage. */
function buildRemainderRows(sectionName, { items, totalCount, hasNextPage }) {
  // FlashList holds the first visible key in place, so a constant one would skip the new page.
  const key = `${sectionName}-after-${items.length}`;
  if (hasNextPage) return [{ type: 'nextPage', key, sectionName }];
  const uncachedCount = hasNextPage === undefined ? totalCount - items.length : 0;
  return uncachedCount > 0 ? [{ type: 'uncachedNote', key, uncachedCount }] : [];
}

/** Returns activities of different categories, whose thumbnails therefore differ. */
function selectPreviewActivities(activities) {
  const activitiesByCategory = new Map(activities.map((activity) => [activity.category, activity]));
  return [...activitiesByCategory.values()].slice(0, MAX_PREVIEW_COUNT);
}

function buildOngoingRows({ ongoing, scheduled }, isExpanded) {
  const { items, totalCount } = ongoing;
  if (items.length === 0 && !ongoing.hasNextPage) return [];
  const isCollapsible = totalCount > MAX_UNCOLLAPSED_ONGOING_COUNT && scheduled.items.length > 0;
  const type = isCollapsible ? 'ongoingToggle' : 'ongoingHeading';
  const previewActivities = selectPreviewActivities(items);
  const heading = { type, key: type, totalCount, isExpanded, previewActivities };
  if (isCollapsible && !isExpanded) return [heading];
  return [
    heading,
    ...items.map((activity) => buildActivityRow('ongoing', activity)),
    ...buildRemainderRows('ongoing', ongoing),
  ];
}

function buildScheduledRows(scheduled, firstDay) {
  const rows = [];
  let previousDay = null;
  for (const activity of scheduled.items) {
    const startDay = getMadridDay(activity.startAt);
    const day = startDay > firstDay ? startDay : firstDay;
    if (day !== previousDay) rows.push({ type: 'dayHeading', key: day, day });
    rows.push(buildActivityRow('scheduled', activity));
    previousDay = day;
  }
  return [...rows, ...buildRemainderRows('scheduled', scheduled)];
}

/**
 * Returns the list's rows: the Ongoing section, then the other activities under the later of their
 * start day and firstDay, the first searched day.
 */
export function buildRows(results, { firstDay, isOngoingExpanded }) {
  return [
    ...buildOngoingRows(results, isOngoingExpanded),
    ...buildScheduledRows(results.scheduled, firstDay),
  ];
}
