/**
 * The most frequent words of each grammatical class, separated by whitespace. A word is in the class
 * of its commonest use in messages. Homophones are mostly single characters, so most entries are.
 */
const WORDS_BY_CLASS = {
  pronoun: '我 你 他 她 它 您 咱 我们 你们 他们 她们 咱们 大家 自己',
  interrogative: '谁 啥 哪儿 哪里 多少',
  determiner: '这 那 哪 每 某 下个 上个',
  numeral: '一 二 两 三 四 五 六 七 八 九 十 百 千 万 几 半 零',
  measure: `个 位 件 张 本 条 杯 瓶 碗 份 双 套 辆 台 部 块 元 斤 岁 次 遍 趟 顿 场 句 段 层 间 封 首
    片 颗 支 种 些 点 天 年 月 号 周 分 分钟 小时 公里`,
  /** Precedes a noun. */
  modifier: '的 什么 这个 那个 哪个 这些 那些 一些 很多',
  degree: '很 太 真 挺 更 最 超 蛮 非常 特别 有点 比较 这么 那么',
  adverb: '不 没 别 也 都 就 还 又 再 才 先 刚 已经 正在 一起 马上 一直 可能 一定 怎么',
  /** Also a measure word. */
  only: '只',
  modal: '想 要 会 能 该 敢 请 可以 应该 需要 喜欢 记得 不想 不要 不会 不能 不用',
  preposition: '在 给 跟 把 被 让 从 比 对 向 往 离 和 替 帮 陪',
  copula: '是 不是 就是 还是 也是',
  verb: `有 去 来 说 看 做 吃 喝 买 卖 走 跑 坐 站 住 睡 听 写 读 问 找 等 拿 带 送 发 收 开 关 打 叫
    用 玩 穿 洗 换 改 学 教 试 聊 讲 谈 见 回 进 出 放 停 转 借 付 交 订 选 查 记 忘 懂 爱 怕 笑 哭
    唱 画 拍 寄 接 搬 修 丢 猜 约 骑 爬 加 删 传 存 取 租 煮 切 赢 输 骗 救 变 搞 弄 办 算 干 姓 没有`,
  complement: '到 完 掉 成 起来 出来',
  adjective: `好 大 小 多 少 高 低 长 短 快 慢 早 晚 远 近 新 旧 冷 热 忙 累 饿 渴 困 贵 难 久 重 轻
    胖 瘦 美 帅 棒 坏 差 错 甜 辣 咸 酸 苦 香 疼 痛 烦 急 乱 脏 吵 堵 挤 饱 强 傻 笨 懒 酷 厚 深 亮`,
  noun: `人 事 钱 家 车 水 饭 菜 茶 酒 肉 鱼 鸡 蛋 汤 糖 米 面 书 字 歌 票 卡 包 鞋 伞 门 灯 床 店 路
    楼 房 课 药 病 货 猫 狗 花 树 雨 雪 风 头 手 脚 脸 话 图 网 妈 爸 哥 姐 国`,
  aspect: '了 过 着',
  complementMarker: '得',
  locative: '上 下 里 中 前 后 内 外',
  finalParticle: '吗 吧 呢 啊 呀 嘛 啦 呗 哦',
} as const;

/** A `boundCharacter` is any other single character. Most occur only inside longer words. */
export type WordClass = keyof typeof WORDS_BY_CLASS | 'boundary' | 'otherWord' | 'boundCharacter';

/** The index of a class is its context id, so `boundary` is at `BOUNDARY_CONTEXT_ID`. */
export const WORD_CLASSES = [
  'boundary',
  'otherWord',
  'boundCharacter',
  ...Object.keys(WORDS_BY_CLASS),
] as WordClass[];

const CLASSES_BY_WORD = new Map(
  Object.entries(WORDS_BY_CLASS).flatMap(([wordClass, words]) =>
    words.split(/\s+/).map((word) => [word, wordClass as WordClass]),
  ),
);

/** A quantity such as 一杯 modifies a noun, and a number such as 二十 is a numeral. */
function getCompoundClass(text: string): WordClass {
  const firstClass = CLASSES_BY_WORD.get(text.charAt(0));
  const restClass = CLASSES_BY_WORD.get(text.slice(1));
  const isQuantifier = firstClass === 'numeral' || firstClass === 'determiner';
  if (isQuantifier && (restClass === 'measure' || restClass === 'only')) return 'modifier';
  return firstClass === 'numeral' && restClass === 'numeral' ? 'numeral' : 'otherWord';
}

export function getWordClass(text: string): WordClass {
  return (
    CLASSES_BY_WORD.get(text) ?? (text.length === 1 ? 'boundCharacter' : getCompoundClass(text))
  );
}
