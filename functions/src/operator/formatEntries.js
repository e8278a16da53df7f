// Each function returns lines of unescaped text; executeCommand escapes all of its output.
import { toMadridWallClock } from '../domain/index.js';

const LABEL_WIDTH = 11;

function formatInstant(instant) {
  const { day, time } = toMadridWallClock(instant);
  return `${day} ${time}`;
}

/** The prefix keeps a user's text from passing for a line of the command's own. */
function quoteText(text) {
  return text ? text.split(/\r?\n/).map((line) => `  > ${line}`) : [];
}

function formatField(label, value) {
  return value ? [`  ${label.padEnd(LABEL_WIDTH)}${value}`] : [];
}

function formatSubject({ activityId, activityTitle, organiserId, organiserName }) {
  return [
    ...formatField('Activity', `${activityId}  ${activityTitle}`),
    ...formatField('Organiser', `${organiserId}  ${organiserName}`),
  ];
}

function formatTranslation([language, { title, description }]) {
  return [`  Translation ${language}`, ...quoteText(title), ...quoteText(description)];
}

/** Includes every field that the organiser wrote, because a report can be about any of them. */
export function formatActivity(activity) {
  return [
    `Status: ${activity.isTakenDown ? 'taken down' : activity.status}`,
    ...formatSubject({ ...activity, activityId: activity.id, activityTitle: activity.title }),
    ...formatField('Address', activity.addressText),
    ...formatField('Town', activity.town),
    ...formatField('Link', activity.sourceUrl),
    ...formatField('Photo', activity.photoId),
    ...quoteText(activity.description),
    ...Object.entries(activity.translations).flatMap(formatTranslation),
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
    ...formatField('Agenda', agendaUrl),
    ...quoteText(message),
  ];
}
