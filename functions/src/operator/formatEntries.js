// Each function returns lines of unescaped text; executeCommand escapes all of its output.
import { toMadridWallClock } from '../domain/index.js';

function formatInstant(instant) {
  const { day, time } = toMadridWallClock(instant);
  return `${day} ${time}`;
}

/** The prefix keeps a user's text from passing for a line of the command's own. */
function quoteText(text) {
  return text ? text.split(/\r?\n/).map((line) => `  > ${line}`) : [];
}

function formatSubject({ activityId, activityTitle, organiserId, organiserName }) {
  return [
    `  Activity   ${activityId}  ${activityTitle}`,
    `  Organiser  ${organiserId}  ${organiserName}`,
  ];
}

export function formatActivity(activity) {
  return [
    `Status: ${activity.isTakenDown ? 'taken down' : activity.status}`,
    ...formatSubject({ ...activity, activityId: activity.id, activityTitle: activity.title }),
    ...quoteText(activity.description),
  ];
}

export function formatReport(report) {
  return [
    `${formatInstant(report.createdAt)}  ${report.reason}  from ${report.userId}`,
    ...formatSubject(report),
    ...quoteText(report.comment),
  ];
}

export function formatSuggestion({ createdAt, email, userId, agendaUrl, message }) {
  return [
    `${formatInstant(createdAt)}  from ${email || userId}`,
    ...(agendaUrl ? [`  Agenda  ${agendaUrl}`] : []),
    ...quoteText(message),
  ];
}
