import { buildToolCompletion } from './completions.js';
import { findValue, listWallClocks } from './extraction.js';

const CONFIRMATION =
  /(?:[Cc]onfirmation|[Rr]eference|[Ll]ocator|[Rr]eservation)[\w ]*?[:# ]+([A-Z\d-]{5,})\b/;
const CANCELLATION_LINE = /^.*cancel.*$/im;

function extractFlight(text, [departAt, arriveAt]) {
  const [departAirport, arriveAirport] =
    text.match(/(?<=\()[A-Z]{3}(?=\))|\b[A-Z]{3}(?= to )|(?<= to )[A-Z]{3}\b/g) ?? [];
  return {
    type: 'flight',
    carrier: findValue(text, /([A-Z]\w+ Air ?(?:[Ll]ines|ways)|Southwest|United|Delta|JetBlue)/),
    flightNumber: findValue(text, /\b([A-Z]{2} ?\d{2,4})\b/),
    departAirport,
    arriveAirport,
    departAt,
    arriveAt,
  };
}

function extractHotel(text, [checkIn, checkOut]) {
  return {
    type: 'hotel',
    name: findValue(text, /((?:[A-Z]\w* )+(?:Hotel|Inn|Suites|Resort|Lodge))/),
    address: findValue(text, /(?:Address: |^)(\d+ [A-Z].*, .*)$/m),
    checkIn: checkIn?.slice(0, 10),
    checkOut: checkOut?.slice(0, 10),
  };
}

function extractCar(text, [pickupAt, dropoffAt]) {
  const company = findValue(
    text,
    /(Hertz|Avis|Enterprise|Budget|Alamo|Sixt|(?:[A-Z]\w+ )+Car Rental)/,
  );
  return { type: 'car', company, pickupAt, dropoffAt };
}

const EXTRACTORS = [
  [/\bflight\b/i, extractFlight],
  [/\bpick.?up\b/i, extractCar],
  [/\bcheck.?in\b/i, extractHotel],
];

export function answerBookingRequest({ text: input }) {
  const { text, today } = JSON.parse(input);
  const [, extractFields] = EXTRACTORS.find(([pattern]) => pattern.test(text)) ?? [];
  if (!extractFields) {
    return buildToolCompletion('report_booking', { type: 'none' });
  }
  return buildToolCompletion('report_booking', {
    ...extractFields(text, listWallClocks(text.replace(CANCELLATION_LINE, ''), today)),
    confirmation: findValue(text, CONFIRMATION),
    freeCancelUntil: listWallClocks(CANCELLATION_LINE.exec(text)?.[0] ?? '', today)[0],
  });
}
