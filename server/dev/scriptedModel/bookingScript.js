import { buildToolCompletion } from './completions.js';
import { findValue, listWallClocks } from './extraction.js';

const CONFIRMATION =
  /(?:[Cc]onfirmation|[Rr]eference|[Ll]ocator|[Rr]eservation)[\w ]*?[:# ]+([A-Z\d-]{5,})\b/;
const CANCELLATION_LINE = /^.*cancel.*$/im;
const AIRPORT_CODE = /(?<=\()[A-Z]{3}(?=\))|\b[A-Z]{3}(?= to )|(?<= to )[A-Z]{3}\b/g;
const FLIGHT_NUMBER = /\b(?![AP]M)[A-Z]{2} ?\d{2,4}\b/g;
const TOTAL_PRICE = /\btotal\b[\w :]*?([$€£] ?[\d.,]*\d)/i;

function extractFlight(text, wallClocks) {
  const airports = text.match(AIRPORT_CODE) ?? [];
  const carrier = findValue(
    text,
    /([A-Z]\w+ Air ?(?:[Ll]ines|ways)|Southwest|United|Delta|JetBlue)/,
  );
  const flightNumbers = text.match(FLIGHT_NUMBER) ?? [undefined];
  const [firstLeg, ...laterLegs] = flightNumbers.map((flightNumber, index) => ({
    carrier,
    flightNumber,
    departAirport: airports[2 * index],
    arriveAirport: airports[2 * index + 1],
    departAt: wallClocks[2 * index],
    arriveAt: wallClocks[2 * index + 1],
  }));
  return { type: 'flight', ...firstLeg, laterLegs: laterLegs.filter((leg) => leg.departAt) };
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
    price: findValue(text, TOTAL_PRICE),
    freeCancelUntil: listWallClocks(CANCELLATION_LINE.exec(text)?.[0] ?? '', today)[0],
  });
}
