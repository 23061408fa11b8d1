import { APOSTROPHE } from '@/domain/spelling/letters';
import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

/** English profanity occurs in the subtitles of every language. */
const INTERNATIONAL_PATTERN = /fuck|bullshit|^shit$|bitch|asshole|^nigg(a|er)|^porn($|[oô])/;

/**
 * Model-written. `naughty-words` lists base forms for half of the languages; these patterns add
 * inflections, compounds and the other languages.
 */
// prettier-ignore
const OFFENSIVE_PATTERNS: Record<SuggestionLanguage, RegExp> = {
  af: /fok(?!us)|^(kak|poes|hoer|hoere|kaffer|moffie|naai|piel|teef|poephol)$/,
  ar: /شرموط|عاهر|قحب|منيوك|^(ال)?(لوطي|زنجي|طيز)/,
  bg: /^(еб[аи]|шибан|курв|путк|лайн[аояе]|педал$|педераст|копел|кучк|задник|негър|гъз|кур$|начука)/,
  ca: /^(put[ae]s?|puto|merd\w*|collons|cony|foll(ar|at|ant)|cabr(ó|ons)|maricó|marieta|polla|cul|fotu(t|da|ts|des)|malparits?|gilipolles)$/,
  cs: /^(kurv|kurev|hovn|prdel|píč|zmrd|sračk|[zpn][ao]sr[aá]|zkurv|čurák|kokot|buzer|děvk|šuk|ojeb|negr)/,
  da: /^(luder|kneppe|røvhul|fisse|kælling|perker|neger|lorte|pik(ken)?$)/,
  de: /^(ge|ver)?fick|schei(ß|ss)|arschl|^arsch|^fotze|^huren?($|s)|^wichs|^schlampen?$|^nutten?$|^neger|^schwuchtel/,
  el: /^(γαμ[ωώηήι](?!λ)|γάμησ|μαλ[αά]κ(ας?|ες|ία|ίες)$|πουτ[αά]ν|πο[υύ]στ|σκατ|μουν[ίι]|αρχ[ίι]δ|καρι[όο]λ|κ[ωώ]λο|πο[υύ]τσ|αράπη)/,
  en: /^(arse(hole)?s?|asses|(dumb|jack|smart|fat)ass(es)?|bastards?|blowjobs?|boob(s|ies)|bugger\w*|chinks?|coolies?|dago(e?s)?|goddamn\w*|golliwogs?|gyp(ped|ping|s)?|hebes?|homos?|honk(y|ies)|krauts?|mongoloids?|mulatto\w*|orgasm\w*|penises|poofters?|redskins?|sodomi\w*|squaws?|wogs?|yids?|cocksuck\w*|cunts?|dick(s|heads?)|dildos?|douche\w*|dykes?|fag(got)?s?|gooks?|handjobs?|hookers|japs?|kikes?|negro(es)?|piss\w*|pricks?|pussies|rap(ed|es|ists)|retard(s|ed)?|skanks?|slut\w*|spics?|trann(y|ies)|twats?|wank\w*|wetbacks?|whor(e\w*|ing)|wops?|\w*shit(s|e|t\w+|head\w*|hole\w*|load\w*|less)?)$/,
  eo: /^(fik(?!s)|merd|putin|kac[oa]|piĉ)/,
  es: /^(put[ao]s?|putita|mierdas?|jod(e[rns]?|id[ao]s?|iendo|an?|as|ió|er[lmt]\w+)|jódete|foll(ar\w*|ando|ad[ao]|[oóéa])|coños?|cabr(ón|ona|ones)|pendej\w+|maric(as?|ón|ones)|gilipoll\w+|ching\w+|pollas?|vergas?|zorras?|cojones|culos?|tetas|sudacas?|cag(ar|o|ada|ado))$/,
  et: /^(pers[es]|sit[at]|munn|türa|vitt|lits(i|id)?$|hoor(a|ad)?$|kepp(i|ida)$|pede(d|rast)?$|neeg[er])/,
  fa: /^(جنده|کسکش|کونی|مادرجنده|حرومزاده|حرامزاده|کیر$|گه$)/,
  fi: /^(vit[tu]u?(?!s)|pask|huor|kyrp|kyrv|pillu|mulk[ku]|nussi|neeker|hintt|kusipä)/,
  fr: /^(encul|emmerd|merd|connard|connass|salop|putain|putes?$|pédés?$|nègre|niqu[eé]|couill|bites?$|cons$|chi(er|ant|ante)$|bougnoul|tapettes?$)/,
  he: /^[הול]?(זונה|זונות|זין|חרא|מזדיי[ןנ].*|תזדיי[ןנ].*|לזיין|שרמוטה|כוסית|כושי|מניאק)$/,
  hu: /^((ki|meg|el|le)?b[a]sz[dznots]|kurv|fasz|picsá?|geci|buzi|szar($|t$|os|ba|ság|házi)|segg|ribanc|pina)/,
  id: /^(kontol|memek|ngentot|bangsat|bajingan|pelacur|jalang|keparat|brengsek|lonte|perek|jancuk|tai)$/,
  it: /^(cazz|stronz|puttan|coglion|fott[eiuo]|(vaf)?fancul|merd|froc[ie]|negr[oiae]$|troi[ae]$|incazz|pompin|minchi)/,
  lt: /^(šūd|kurv|byb|pyzd|kekš|pis(k|i|ti)|supist|nach|ble?t$|pyder|šikn|kalė$|kalės$)/,
  lv: /^(sūd(s|i|u|a|ā|os|us|īg.*)$|dirs|mauk|pimp|pizd|pis(i|t$)|kuce|bļa|pediņ|nēģer)/,
  mk: /^((за|на|по|од)?еб[аеио]|курв|пичк|гомн|педер|кучк|кур$|курац|газ(от)?$|срањ|копил)/,
  nl: /^(kut|klote|klootzak|neuk|geneukt|hoer(en|tje)?$|slet|flikkers?$|negers?$|kanker[a-z]|lul(len)?$)/,
  no: /^(faen|fitt[ea]|knull|hor[ae][nr]?$|rasshøl|drittsekk|kuk(k|en|ken)?$|neger|jævl)/,
  pl: /kurw|pierd[oa]l|^(za|wy|po|prze|od|z|u)?jeb|^(c?huj|pizd|cip[aękoy]|gówn|dziwk|kutas|ciot[ay]$|czarnuch|dup(a|ę|ie|y|ek|ku)$)/,
  pt: /^(put[ao]s?|merdas?|fod[aeiou]\w*|fud\w+|caralhos?|porras?|b[ou]cetas?|cuzão|v[ie]ados?|vadias?|bichas|piroca|punheta|crioulos?)$/,
  ro: /^(pul[aăie]$|pizd|fut[eau]?($|[^b])|muie|curv[aăe]|căcat|cacat|rahat|poponar|târf|cur(ul)?$)/,
  ru: /^((на|по|о|за|ни)?ху[йеёяи]|(за|на|вы|у|по|от[ъ])?[её]б[ауилн]|бля|сук[аиуе]$|суч[ак]|муда[кч]|говн|дерьм|пид[оа]р|педик$|шлюх|жоп|трах|ниггер)|пизд/,
  sk: /^(kurv|kurev|hovn|pič|kokot|(po|vy|za|do|o)?jeb|sračk|[zp][ao]sra|skurv|buzer|šuk|neg[er]r?|riť|riti$)/,
  sl: /^(kurb|kurac|kurc|pizd|(za|pre|od|po|z)?jeb|(po|za)?fuk|sranj|usran|peder|pičk|prasic|drek)/,
  sq: /^(kurv|mut(i|it)?$|pidh|kar(i|in)?$|qi(j|fsh|u)|byth|bushtër|pederast|zezak)/,
  sv: /^(fitt|knull|hor(a|an|or)$|kuk(en|ar)?$|neger|bög|rövhål|skitstövel|jävl)/,
  tr: /^(sik(t|i|e|m|$)|orospu|amcık|amına|yarra|göt($|ü$|ün$|ünü$|veren)|piç|ibne|kaltak|bok($|u|tan)|pezeven|sürtük)/,
  uk: /^((на|по)?ху[йєяї]|(за|на|ви)?[їй]о?б[ауин]|бля|сук[аиуо]$|суч[ак]|муда[кч]|гівн|лайн[оа]$|підор|курв|шлюх|дуп[аиуі]$|срак|трах)|пизд/,
};

/** Everyday words that `naughty-words` lists for a second meaning. */
// prettier-ignore
const INOFFENSIVE_WORDS: Partial<Record<SuggestionLanguage, string[]>> = {
  es: ['martillo', 'infierno'],
  it: ['pesce', 'regina', 'tirare', 'battere'],
  nl: ['anita', 'balen', 'beurt', 'gat', 'hol', 'nicht', 'paal', 'poot', 'pot', 'schatje'],
  pt: ['comer', 'cerveja', 'aranha', 'amador', 'inferno', 'saco'],
};

/** Returns the single lowercase words of the language's `naughty-words` list, if it has one. */
export function readOffensiveWords(languageCode: SuggestionLanguage): string[] {
  const entries: string[] = require('naughty-words')[languageCode] ?? [];
  return entries
    .map((entry) => entry.toLocaleLowerCase(languageCode))
    .filter((word) => /^\p{L}+$/u.test(word) && !INOFFENSIVE_WORDS[languageCode]?.includes(word));
}

/** Returns the lowercase forms of the offensive `words`, and of contractions that contain one. */
export function findOffensiveWords(
  languageCode: SuggestionLanguage,
  words: Iterable<string>,
): string[] {
  const listedWords = new Set(readOffensiveWords(languageCode));
  const isOffensive = (word: string): boolean =>
    listedWords.has(word) ||
    listedWords.has(word.replace(/s$/, '')) ||
    INTERNATIONAL_PATTERN.test(word) ||
    OFFENSIVE_PATTERNS[languageCode].test(word);

  return [...words]
    .map((word) => word.toLocaleLowerCase(languageCode))
    .filter((word) => word.split(APOSTROPHE).some(isOffensive));
}
