// The app shows what happened. These are the words of an app that says what will happen.
const FORECASTS: Record<string, RegExp> = {
  'setting estimate':
    /設定\s*(判別|推測|推定|示唆|差|予想|看破|期待|[1-6](?!\d*[件個つ]))|[高低]設定|[奇偶]数設定|\bsettings?[ -](estimat|guess|predict|hint|check|[1-6]\b)|\b(estimat|guess|predict|likel)\w* (the |its |machine )*setting|\b(high|low) setting/i,
  'expected value':
    /期待(値|収支|度|出玉|枚数)|\bexpected (value|return|profit|balance|win)|\bexpectation|\bEV\b/i,
  border: /ボーダー|\bborder(line)?s?\b|\bbreak-?even (line|spin|rate)/i,
  ceiling: /天井|\bceilings?\b/i,
  'payout rate': /機械割|出玉率|出率|ペイアウト|払い?[戻出]|配当|還元率|\bpay-?outs?\b|\bRTP\b/i,
  probability:
    /確率|理論値|解析値|オッズ|(継続|突入|当選)率|\bprobabilit|\bodds\b|\btheoretical|\bchances? (of|to) (win|hit)/i,
  advice:
    /狙い目|[やヤ][めメ](どき|時)|攻略(法|情報|術|ガイド)|必勝|勝てる|勝ち方|(おすすめ|オススメ|お勧め)の?(台|機種|店)|予想|予測|\badvice\b|\b(predict|forecast)|\bwinning (tips?|strateg)|\bshould (play|quit|stop playing)|\brecommended (machine|store)|\bhot machine/i,
  // 賭ケグルイ is a title.
  bet: /賭[けか博金](?!ぐるい)|(?<!アルファ)ベット|\bbet(s|ting)?\b|\bwager/i,
  'payment between users':
    /送金|振り?込|[精清]算|\bsettle[ -]?up|\bsettlement|\b(send|transfer) money|\bowes?\b|\bpay (back|them|each|a member)/i,
};

const FIGURE = /(?<![\d/])1\s*\/\s*\d+(\.\d+)?|\d+(\.\d+)?\s*%/g;

/**
 * Names what a fixed text gives that a record-only app may not, if anything. A 1/x or a percentage
 * passes only as part of `productName`; the observed ones are computed, never written in a text.
 */
export const findForecast = (text: string, productName = ''): string | undefined => {
  const plain = text.normalize('NFKC');
  const ownFigures: string[] = productName.normalize('NFKC').match(FIGURE) ?? [];

  if (plain.match(FIGURE)?.some((figure) => !ownFigures.includes(figure))) return 'figure';
  return Object.entries(FORECASTS).find(([, pattern]) => pattern.test(plain))?.[0];
};
