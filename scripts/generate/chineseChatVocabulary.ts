/**
 * Everyday phrases and words of the smartphone era that the source dictionary lacks or rates as
 * rare. Each is read with the most frequent reading of its characters.
 */
export const CHAT_WORDS: readonly string[] = `
  好的 是的 好吧 好啊 好了 对的 对啊 行吧 在吗 好吗 是吗 对吗 你呢 在哪 在哪里 在哪儿 去哪 去哪里
  不知道 不客气 不用谢 不用了 不了 不去 不想 不太 没问题 没什么 没时间 知道了 怎么了 干嘛 在干嘛
  几点 多少钱 我也是 明天见 一会见 待会见 回头见 再说 稍等 收到 到家 在家 路上 有空 加班 下班
  微信 微博 抖音 淘宝 支付宝 朋友圈 公众号 小程序 二维码 扫码 验证码 红包 转账 网购 外卖 快递 高铁
  打车 网约车 点赞 自拍 截图 语音 视频 直播 网红 表情包 群聊 私信 链接 充电宝 流量 靠谱 吐槽 给力
  颜值 闺蜜 吃货 学霸 脑洞 么么哒 哈哈哈 嗯嗯 哦哦 新年 新年快乐 生日快乐 节日快乐 没电
`
  .trim()
  .split(/\s+/);

/** Spoken readings that no word of the source dictionary reveals. */
export const COLLOQUIAL_READINGS: Readonly<Record<string, string>> = {
  谁: 'shei',
  得: 'dei',
  这: 'zhei',
  那: 'nei',
  呗: 'bei',
  咯: 'lo',
  喔: 'o',
  欸: 'ei',
  熟: 'shou',
  血: 'xie',
};
