/** Model-written. The past tense of the common English verbs that do not take `-ed`. */
// prettier-ignore
const PAST_TENSES = new Map(Object.entries({
  become: 'became', begin: 'began', bend: 'bent', bite: 'bit', bleed: 'bled', blow: 'blew',
  break: 'broke', bring: 'brought', build: 'built', buy: 'bought', catch: 'caught',
  choose: 'chose', deal: 'dealt', dig: 'dug', draw: 'drew', drink: 'drank', drive: 'drove',
  eat: 'ate', fall: 'fell', feed: 'fed', feel: 'felt', fight: 'fought', find: 'found',
  forbid: 'forbade', forget: 'forgot', forgive: 'forgave', freeze: 'froze', give: 'gave',
  grow: 'grew', hear: 'heard', hide: 'hid', hold: 'held', keep: 'kept', know: 'knew',
  lead: 'led', lend: 'lent', lose: 'lost', make: 'made', mean: 'meant', meet: 'met',
  mislead: 'misled', overcome: 'overcame', ride: 'rode', rise: 'rose', run: 'ran', say: 'said',
  seek: 'sought', sell: 'sold', send: 'sent', shake: 'shook', shoot: 'shot', sleep: 'slept',
  speak: 'spoke', spend: 'spent', stand: 'stood', steal: 'stole', stick: 'stuck',
  strike: 'struck', swim: 'swam', take: 'took', teach: 'taught', tell: 'told', think: 'thought',
  throw: 'threw', understand: 'understood', wear: 'wore', win: 'won', write: 'wrote',
}));

/** Returns the past tense of the irregular verb that `word` inflects with `-ed`, or else `word`. */
export function restoreIrregularPast(word: string): string {
  if (!word.endsWith('ed')) return word;
  const stem = word.slice(0, -'ed'.length);
  // The regular ending drops a final `e` and doubles a final consonant.
  return (
    PAST_TENSES.get(stem) ??
    PAST_TENSES.get(`${stem}e`) ??
    PAST_TENSES.get(stem.replace(/(.)\1$/, '$1')) ??
    word
  );
}
