import { pickBest } from '../sentences';
import { findBrand } from './brand';
import { listCandidates } from './candidates';
import { findCropTitle, findUnknownTitle, isPlainPhrase } from './name';
import { formatName, formatProperName } from './spelling';
import {
  findVarietyParts,
  isClearVariety,
  removeTranslations,
} from './variety';

const BACK_TITLE_LINE_COUNT = 3;

const findLatinCrop = candidates => {
  const crops = candidates.find(
    candidate => candidate.latinCrops?.length,
  )?.latinCrops;
  return { crop: crops?.[0] ?? null, isUnique: crops?.length === 1 };
};

const findFrontTitle = (candidates, lines, language) => {
  const cropTitle = findCropTitle(candidates, language);
  const unknownTitle = findUnknownTitle(
    candidates,
    lines,
    Boolean(findLatinCrop(candidates).crop),
  );
  // A crop that is only mentioned in small print is not the packet's.
  const isSmallPrint =
    cropTitle &&
    unknownTitle &&
    (cropTitle.isInProse ||
      ((cropTitle.candidate.isSlogan || cropTitle.isCategory) &&
        cropTitle.candidate.fontSize < unknownTitle.candidate.fontSize / 2));
  return { cropTitle: isSmallPrint ? null : cropTitle, unknownTitle };
};

/** Divides the title line and the variety's own line into `{name, variety, parts}`. */
const readNameAndVariety = (title, candidates) => {
  const { name, leadingText, trailingText, candidate } = title;
  if (candidate.quotedText) {
    return { name, variety: candidate.quotedText, parts: [] };
  }
  const parts = findVarietyParts(candidates, title);
  const ownLine = parts.map(part => part.quotedText ?? part.text).join(' ');
  const hasRemainder = leadingText !== '' || trailingText !== '';
  const isRemainderVariety =
    /\d/.test(trailingText) ||
    !(
      isClearVariety(parts, title) ||
      (parts.length > 0 && title.isTrailingModifier)
    );
  if (!hasRemainder || !isRemainderVariety) {
    return {
      name: [leadingText, name, trailingText].filter(Boolean).join(' '),
      variety: ownLine,
      parts,
    };
  }
  return trailingText
    ? {
        name: `${leadingText} ${name}`.trim(),
        variety: trailingText,
        parts: [],
      }
    : { name, variety: leadingText, parts: [] };
};

const findBackTitle = (backLines, languages) => {
  const candidates = listCandidates(
    backLines.slice(0, BACK_TITLE_LINE_COUNT),
    languages,
  );
  const title = findCropTitle(
    candidates.filter(
      ({ mentions, isSlogan, isCut }) =>
        !isSlogan && (isCut || mentions[0]?.startIndex === 0),
    ),
    languages[0],
  );
  return title && { title, candidates: [title.candidate] };
};

// Without its name line, a front still gives the variety: its largest plain line.
const findLoneVariety = candidates => {
  const phrases = candidates.filter(
    candidate => isPlainPhrase(candidate) && candidate.fontSize,
  );
  const largest = pickBest(
    phrases.map(candidate => ({ candidate, rank: candidate.fontSize })),
  )?.candidate;
  return largest && largest !== candidates[0] && !largest.isSlogan
    ? [largest]
    : [];
};

/**
 * Extracts `name`, `variety` and `brand`, with the catalogue's `crop` and the type
 * that the front prints (`printedType`). Each is null when unknown.
 */
export const extractTitle = (frontLines, backLines, languages) => {
  const [language] = languages;
  const candidates = listCandidates(frontLines, languages);
  const latin = findLatinCrop(candidates);
  const { cropTitle, unknownTitle } = findFrontTitle(
    candidates,
    frontLines,
    language,
  );
  const back = cropTitle ? null : findBackTitle(backLines, languages);
  const title = cropTitle ?? back?.title ?? unknownTitle;
  let reading = { name: null, variety: '', parts: [] };
  if (title) {
    reading = readNameAndVariety(title, back?.candidates ?? candidates);
  } else if (latin.isUnique) {
    reading.name = latin.crop.names[language][0];
  }
  if ((back || !title) && (reading.name || latin.crop) && !reading.variety) {
    reading.parts = findLoneVariety(candidates);
    reading.variety = reading.parts[0]?.text ?? '';
  }
  const crop = title?.crop ?? latin.crop;
  const variety = formatProperName(reading.variety, languages) || null;
  const otherCandidates = (
    title ? removeTranslations(candidates, title) : candidates
  ).filter(
    candidate =>
      candidate !== title?.candidate &&
      !reading.parts.includes(candidate) &&
      candidate.text !== variety,
  );
  return {
    name: reading.name && formatName(reading.name, crop, language),
    variety,
    brand: findBrand(otherCandidates, languages),
    crop,
    printedType:
      otherCandidates
        .filter(
          candidate =>
            candidate.terms.every(term => term.tags.type) || candidate.isFiller,
        )
        .flatMap(candidate => candidate.terms)
        .find(term => term.tags.type)?.tags.type ?? null,
  };
};
