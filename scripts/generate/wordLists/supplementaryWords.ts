import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

import type { WordFrequencies } from './encodeWordTrie';

/** Model-written. Each value is a list of words separated by spaces. */
interface SupplementaryWords {
  /** Among the most frequent words, but the long source lists omit one-letter words. */
  oneLetter?: string;
  /** Everyday words that the dictionary rejects or the sources lack. */
  everyday?: string;
  /** Chat abbreviations, which are left alone but not offered. */
  abbreviations?: string;
}

const ONE_LETTER_FREQUENCY = 0.02;
const EVERYDAY_FREQUENCY = 3e-5;

/** Used in messages in every language that has autocorrect. */
const INTERNATIONAL_WORDS: SupplementaryWords = {
  everyday: 'ok haha wifi email online app selfie emoji',
  abbreviations:
    'lol omg wtf btw xd xoxo xx xxx hahaha hehe hihi ah oh eh uh hm hmm hmmm mmm ahh ohh dev wow hey bye okay sorry ' +
    'cool like likes link chat post www http https com pdf gif sms url usb gps tv pc km kg cm mm ' +
    'ml min whatsapp insta instagram tiktok youtube google facebook zoom iphone android covid',
};

const SUPPLEMENTARY_WORDS: Partial<Record<SuggestionLanguage, SupplementaryWords>> = {
  de: {
    everyday: "geht's gibt's tschüss nee nix",
    abbreviations:
      'lg vg mfg hdl hdgdl vllt vlt evtl bzw usw ggf eig gn kp ka bb nen ne nem mega digga jo joa nö gehts gibts',
  },
  en: {
    oneLetter: 'a I',
    everyday:
      "lol gonna wanna gotta kinda sorta dunno gimme lemme yeah yep yup nope nah o'clock ma'am y'all texting texted apps emails",
    abbreviations:
      'mr mrs ms dr st afaik aka asap aww awww bae bc bday bf bff brb bro bruh congrats convo cos coz cuz cya dm dms ' +
      'eta fav fave fb fomo fr ftw fwiw fyi gf gg gn gtg hbu hmu idc idk ikr ily imho imma imo irl jk ' +
      'kk lil lmao lmfao lmk luv meh msg nbd ngl np nvm obv ofc oof omw outta pic pics plz pls ppl ' +
      'prob probs rly rn rofl smh soo sooo sry sup sus tbd tbf tbh tho thru thx til tmr tmrw tryna ' +
      'ttyl ty ugh umm ur vid wassup wbu wyd ya yay yeet yo yolo yw',
  },
  es: {
    oneLetter: 'a y o',
    everyday: 'jaja jajaja porfa finde vámonos',
    abbreviations:
      'jeje jejeje jiji xq pq tb tmb tqm tq xfa ntp bn dnd msj pa pal wey guay bro peli profe cumple ud uds',
  },
  fr: {
    oneLetter: 'à a y',
    everyday: "aujourd'hui quelqu'un quelqu'une mdr",
    abbreviations:
      'ptdr stp svp slt bjr bsr dsl tkt jsp pk pq bcp rdv cc biz jtm pcq qqn qqch mtn tjs tjrs auj wesh ouf aprem',
  },
  it: {
    oneLetter: 'e è a i o',
    everyday: "po' d'accordo anch'io ahah",
    abbreviations: 'cmq tvb nn xke xché qnd msg boh raga ahahah vabbè',
  },
  nl: {
    oneLetter: 'u',
    everyday: "zo'n m'n z'n doei",
    abbreviations: 'ff idd iig mss wrm gwn wss aub svp mvg ofzo enzo tis nie oke',
  },
  pl: { oneLetter: 'w i z a o u' },
  pt: {
    oneLetter: 'a o e é à',
    everyday: 'tá tô né pra kkk kkkk',
    abbreviations:
      'vc vcs tb tbm pq blz vlw flw obg bjs bj rs rsrs kkkkk msg hj td tds mt mto cmg ctg dps agr pfv sdds fds gnt qdo ngm oq eh',
  },
};

/** A word that is offered keeps its frequency in `sourceWords` if that is higher. */
export function getSupplementaryWords(
  languageCode: SuggestionLanguage,
  sourceWords: WordFrequencies,
): WordFrequencies {
  const languageWords = SUPPLEMENTARY_WORDS[languageCode];
  if (!languageWords) return new Map();

  const listWords = (group: keyof SupplementaryWords): string[] =>
    [INTERNATIONAL_WORDS, languageWords].flatMap((groups) => groups[group]?.split(' ') ?? []);
  return new Map([
    ...listWords('abbreviations').map((word) => [word, 0] as const),
    ...listWords('everyday').map(
      (word) => [word, Math.max(EVERYDAY_FREQUENCY, sourceWords.get(word) ?? 0)] as const,
    ),
    ...listWords('oneLetter').map((word) => [word, ONE_LETTER_FREQUENCY] as const),
  ]);
}
