import { ara, deu, eng, fra, hin, ita, por, rus, spa, tur } from 'stopword';

import { cleanPasted, countCharacters, foldCase, foldForMatching, foldWidth } from '@/lib/utils/text';
import { squash } from '@/server/research/recurrence';

const CONNECTORS = ['vs', 'versus', 'ft', 'feat', 'против'];
// Grammar in one language, but a subject in another: "iron man", "civil war", "gta v".
const ALSO_SUBJECTS = ['man', 'war', 'tag', 'ai', 'ben', 'v'];
const STOP_WORDS = new Set(
    [eng, spa, por, fra, deu, ita, hin, rus, ara, tur, CONNECTORS]
        .flat()
        .filter((word) => !ALSO_SUBJECTS.includes(word))
        // A word written in capitals comes back from them with i for ı.
        .flatMap((word) => [word, foldForMatching(word)]),
);
const GRAMMAR_WORDS = new Set('a the in on of for and de do en no в на и из في من على ve ile için'.split(' '));

// A hashtag has lost its spaces and a mention is a name, so neither is part of a phrase.
const CLAUSE_BREAK = /[#@][^\s#@]+|[^\p{L}\p{M}\p{N} '’.-]|[.-](?!\S)|(?<!\S)[.'’-]/u;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
// Particles, honorifics and endings, written in hiragana around a word in another script.
const KANA_AFFIXES = /^[ぁ-ゖ]{1,2}(?=[^ぁ-ゖー])|(?<=[^ぁ-ゖー])[ぁ-ゖ]{1,2}$/g;
const HIRAGANA_TO_KATAKANA = 0x60;
const ACCENTS = /[\u0300-\u036F\u064B-\u0655]/g;
// English and Turkish plurals, Russian cases and the Arabic article.
const INFLECTION = /(?<=[a-z]{2}[^s])s$|(?<=[a-z]{4})l[ae]ri?$|(?<=[а-я]{4})[аеиуыя]$|^ال(?=...)/;

export const wordsOf = (phrase: string): string[] => phrase.split(' ').filter(Boolean);

/** A single word says too little, except in scripts that write a whole phrase without a space. */
export const isLoneWord = (phrase: string): boolean => !phrase.includes(' ') && !UNSPACED_SCRIPT.test(phrase);

/** Numbers, grammar and scraps such as an honorific. */
export const isFiller = (phrase: string): boolean =>
    wordsOf(phrase).every((word) => STOP_WORDS.has(word) || !/\p{L}/u.test(word)) ||
    (countCharacters(phrase) < 3 && !/^[\p{sc=Han}\p{sc=Hangul}]{2}$/u.test(phrase));

/** Whether a phrase starts or ends on a word that only joins two others, as "pro vs" does. */
export const dangles = (phrase: string): boolean =>
    [wordsOf(phrase)[0], wordsOf(phrase).at(-1)].some((word = '') => CONNECTORS.includes(word));

/** The runs within a clause that neither start nor end on a stop word, and hold at most `longest` other words. */
export function phrasesIn(text: string, longest: number): string[] {
    const clauses = foldCase(foldWidth(cleanPasted(text)))
        .split(CLAUSE_BREAK)
        .map(wordsOf);
    return clauses.flatMap((words) => {
        const edges = words.flatMap((word, place) => (STOP_WORDS.has(word) ? [] : place));
        return edges.flatMap((start, nth) =>
            edges.slice(nth, nth + longest).map((end) => words.slice(start, end + 1).join(' ')),
        );
    });
}

/** The words of a phrase without what merely varies its spelling: inflection, accents, kana and small grammar. */
export const stemsOf = (phrase: string): string[] =>
    wordsOf(phrase)
        .filter((word) => !GRAMMAR_WORDS.has(word))
        .map((word) =>
            squash(foldForMatching(word).normalize('NFD').replace(ACCENTS, ''))
                .replace(KANA_AFFIXES, '')
                .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
                .replace(INFLECTION, ''),
        )
        .filter(Boolean);
