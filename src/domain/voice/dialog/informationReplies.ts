import { addDays, formatLocalDate, formatTime, getLocalDate } from '../../time';
import { getConditionLabel, type Weather } from '../../weather';
import { mentionsOtherPlace } from '../otherPlace';
import { parseDuration } from '../parseDuration';
import { formatSpokenDate, parseSpokenTime, resolveAskedDate } from '../spokenTime';
import { capitalizeFirstLetter } from './phrases';
import { askForDay } from './scheduleReplies';
import type { DialogContext, Reply } from './types';

const PRECIPITATION_PATTERNS = { rain: /rain|drizzle|thunderstorm/, snow: /snow/ };

export function replyToGetTime(utterance: string, context: DialogContext): Reply {
  const { now, timezone, weather } = context;
  if (mentionsOtherPlace(utterance, weather?.city)) {
    return { text: "I can't do that. I only know the time here." };
  }
  const time = formatTime(now, timezone);
  const isAboutNow =
    parseDuration(utterance) === null &&
    resolveAskedDate(utterance, context) === getLocalDate(now, timezone);
  return { text: isAboutNow ? `It's ${time}.` : `I can't work that out. Right now, it's ${time}.` };
}

export function replyToGetDate(utterance: string, context: DialogContext): Reply {
  if (mentionsOtherPlace(utterance, context.weather?.city)) {
    return { text: "I can't do that. I only know the date here." };
  }
  const today = getLocalDate(context.now, context.timezone);
  const isAboutToday =
    /^is (it|today)\b|\b(what|which|the|current) (month|year)\b(?! will)/i.test(utterance) &&
    !/\b(in(?!\W*$)|from|next|last|tomorrow)\b/i.test(utterance);
  const date = isAboutToday ? today : resolveAskedDate(utterance, context);
  if (date === null) return { text: "I can't work out that date." };
  const subjects = {
    [today]: 'Today is',
    [addDays(today, 1)]: 'Tomorrow is',
    [addDays(today, -1)]: 'Yesterday was',
  };
  const subject = subjects[date] ?? (date < today ? 'That was' : 'That will be');
  return { text: `${subject} ${formatLocalDate(date, 'dddd, MMMM D, YYYY')}.` };
}

function describeNextPrecipitation(
  kind: 'rain' | 'snow',
  weather: Weather,
  context: DialogContext,
): string {
  const today = getLocalDate(context.now, context.timezone);
  const day = weather.days.find(
    ({ date, condition }) => date >= today && PRECIPITATION_PATTERNS[kind].test(condition),
  );
  return day
    ? `The next ${kind} in ${weather.city} is expected ${formatSpokenDate(day.date, context)}.`
    : `There is no ${kind} in the next few days' forecast for ${weather.city}.`;
}

export function replyToGetWeather(utterance: string, context: DialogContext): Reply {
  const { weather } = context;
  if (weather === null) return { text: "I can't get the weather right now." };
  if (mentionsOtherPlace(utterance, weather.city)) {
    return { text: `I can't do that. I only know the weather in ${weather.city}.` };
  }
  if (
    /\b(humid\w*|wind\w*|uv|smog|pollen|index|alerts?|warnings?|advisory|hurricane|tornado)\b/i.test(
      utterance,
    )
  ) {
    return { text: "I can't tell you that. I only know the temperature and the forecast." };
  }
  const unit = /\b(celsius|centigrade|fahrenheit)\b/i.exec(utterance)?.[0].toLowerCase();
  if (unit && (unit === 'fahrenheit') !== (weather.unit === 'fahrenheit')) {
    const unitName = capitalizeFirstLetter(weather.unit);
    return { text: `I can't do that. I only know the temperature in ${unitName}.` };
  }
  if (/\bwhen\b.*\b(rain|snow)/i.test(utterance) && !parseSpokenTime(utterance, context).date) {
    const kind = /snow/i.test(utterance) ? 'snow' : 'rain';
    return { text: describeNextPrecipitation(kind, weather, context) };
  }
  const date = resolveAskedDate(utterance, context);
  if (date === null) return askForDay('get_weather');
  const day = weather.days.find((candidate) => candidate.date === date);
  if (!day) return { text: "I can't see the weather for that day." };

  const isToday = date === getLocalDate(context.now, context.timezone);
  const condition = getConditionLabel(day.condition).toLowerCase();
  const sentences = [
    isToday && `It's ${weather.temperature} degrees right now.`,
    `${capitalizeFirstLetter(formatSpokenDate(date, context))} in ${weather.city}: ${condition}, with a high of ${day.high} and a low of ${day.low}.`,
    day.precipitation_probability !== null &&
      `The chance of ${day.condition === 'snow' ? 'snow' : 'rain'} is ${day.precipitation_probability} percent.`,
  ];
  return { text: sentences.filter(Boolean).join(' ') };
}
