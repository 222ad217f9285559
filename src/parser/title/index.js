import { findBrand } from './brand';
import { isCategory, isPlainPhrase, listCandidates } from './candidates';
import { findCropTitle } from './cropTitle';
import {
  formatName,
  formatProperName,
  listCropNames,
  trimCertifications,
} from './spelling';
import { removeTranslations } from './translations';
import { findLargest, findUnknownTitle } from './unknownTitle';
import { findVarietyParts, isClearVariety } from './variety';

const BACK_TITLE_LINE_COUNT = 3;

// A reading is `{name, variety, title, usedCandidates}`; an unknown text is empty.
const NO_READING = { name: '', variety: '', title: null, usedCandidates: [] };

const joinWords = texts => texts.filter(Boolean).join(' ');

/** Divides the phrase of the title and the lines around it into name and variety. */
const readTitle = (title, candidates) => {
  const { name, leadingText, trailingText, candidate } = title;
  const reading = { title, usedCandidates: [candidate] };
  if (candidate.quotedText) {
    return { ...reading, name, variety: candidate.quotedText };
  }
  const parts = findVarietyParts(candidates, title);
  const hasVarietyLine =
    isClearVariety(parts, title) ||
    (parts.length > 0 && title.isTrailingModifier);
  if (trailingText && (!hasVarietyLine || /\d/.test(trailingText))) {
    return {
      ...reading,
      name: joinWords([leadingText, name]),
      variety: trailingText,
    };
  }
  if (leadingText && !hasVarietyLine) {
    return { ...reading, name, variety: leadingText };
  }
  return {
    title,
    name: joinWords([leadingText, name, trailingText]),
    variety: joinWords(parts.map(part => part.quotedText ?? part.text)),
    usedCandidates: [candidate, ...parts],
  };
};

// A crop that is only mentioned in small print is not the packet's.
const isSmallPrint = (cropTitle, unknownTitle) =>
  cropTitle.isInProse ||
  ((cropTitle.isSlogan || cropTitle.isCategory) &&
    cropTitle.candidate.fontSize < unknownTitle.candidate.fontSize / 2);

const readBackTitle = (backLines, languages) => {
  const candidates = listCandidates(
    backLines.slice(0, BACK_TITLE_LINE_COUNT),
    languages,
  ).filter(
    ({ mentions, isSlogan, precedesInstruction }) =>
      !isSlogan && (precedesInstruction || mentions[0]?.startIndex === 0),
  );
  const title = findCropTitle(candidates, languages[0]);
  return title && readTitle(title, [title.candidate]);
};

// Without its name, a front still gives the variety: its largest plain line.
const addLoneVariety = (reading, candidates) => {
  const largest = findLargest(
    candidates.filter(
      candidate => isPlainPhrase(candidate) && candidate.fontSize,
    ),
  );
  const isVariety = largest && largest !== candidates[0] && !largest.isSlogan;
  const candidate =
    candidates.find(({ quotedText }) => quotedText) ??
    (isVariety ? largest : null);
  return reading.variety || !candidate
    ? reading
    : {
        ...reading,
        variety: candidate.quotedText ?? candidate.text,
        usedCandidates: [candidate],
      };
};

/** Reads the title from the front, else the back, the layout or the Latin name. */
const readBestTitle = (
  candidates,
  latinCrops,
  { frontLines, backLines },
  languages,
) => {
  const cropTitle = findCropTitle(candidates, languages[0]);
  const unknownTitle = findUnknownTitle(
    candidates,
    frontLines,
    latinCrops.length > 0,
  );
  if (cropTitle && !(unknownTitle && isSmallPrint(cropTitle, unknownTitle))) {
    return readTitle(cropTitle, candidates);
  }
  const backReading = readBackTitle(backLines, languages);
  if (backReading) {
    return addLoneVariety(backReading, candidates);
  }
  if (unknownTitle) {
    return readTitle(unknownTitle, candidates);
  }
  // Several crops can share a species, as cabbage and kale do.
  const name =
    latinCrops.length === 1
      ? listCropNames(latinCrops[0], languages[0])[0]
      : '';
  return latinCrops.length > 0
    ? addLoneVariety({ ...NO_READING, name }, candidates)
    : NO_READING;
};

const findPrintedType = candidates =>
  candidates
    .filter(candidate => candidate.isFiller || isCategory(candidate))
    .flatMap(candidate => candidate.terms)
    .find(term => term.tags.type)?.tags.type ?? null;

/**
 * Extracts `name`, `variety` and `brand`, with the catalogue's `crop` and the type
 * that the front prints (`printedType`). Each is null when unknown.
 */
export const extractTitle = (frontLines, backLines, languages) => {
  const candidates = listCandidates(frontLines, languages);
  const latinCrops =
    candidates.find(candidate => candidate.latinCrops?.length)?.latinCrops ??
    [];
  const { name, variety, title, usedCandidates } = readBestTitle(
    candidates,
    latinCrops,
    { frontLines, backLines },
    languages,
  );
  const crop = title?.crop ?? latinCrops[0] ?? null;
  const otherCandidates = (
    title ? removeTranslations(candidates, title) : candidates
  ).filter(
    candidate =>
      !usedCandidates.includes(candidate) && candidate.text !== variety,
  );
  return {
    name: name ? formatName(name, crop, languages[0]) : null,
    variety:
      formatProperName(trimCertifications(variety, languages), languages) ||
      null,
    brand: findBrand(otherCandidates, languages),
    crop,
    printedType: findPrintedType(otherCandidates),
  };
};
