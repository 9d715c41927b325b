//! The words that rosters use for headers, genders and headings, as comparison keys.

use unicode_normalization::UnicodeNormalization;

use crate::enums::Gender;

const FULL_NAME_LABELS: &str = "氏名 名前 お名前 なまえ 姓名 フルネーム メンバー名 会員名 部員名 選手名 \
    参加者名 表示名 name names fullname displayname membername playername";
const ALTERNATIVE_NAME_LABELS: &str =
    "メンバー 参加者 ニックネーム 呼び名 member members player players nickname";
const FAMILY_NAME_LABELS: &str = "姓 名字 苗字 氏 lastname familyname surname";
const GIVEN_NAME_LABELS: &str = "名 下の名前 firstname givenname";
const GENDER_LABELS: &str = "性別 男女 性 gender sex";

const DETAIL_LABELS: &str = "ふりがな フリガナ よみがな 電話 電話番号 連絡先 メール メールアドレス 住所 年齢 \
    生年月日 学年 所属 レベル 区分 役割 役職 備考 メモ phone email address age level role notes remarks";
const MALE_WORDS: &str = "男 男性 男子 おとこ だんせい メンズ m male man men ♂";
const FEMALE_WORDS: &str =
    "女 女性 女子 おんな じょせい レディース f w female woman women ladies ♀";
const UNSPECIFIED_WORDS: &str =
    "不明 未設定 未回答 無回答 未指定 指定なし 回答しない その他 unspecified unknown other none na";

const HEADING_PARTS: &str = "名簿 一覧 年度 合計 小計 総計 以上 更新日 作成日";
/// Followed by a number, as in `メンバー1`, these are placeholder names instead.
const GROUP_WORDS: [&str; 2] = ["メンバー", "参加者"];
const HEADING_WORDS: &str = "計 番号 total roster members list sep";

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Label {
    FullName,
    /// Used only when the table has no better name column.
    AlternativeName,
    FamilyName,
    GivenName,
    Gender,
}

pub fn parse_label(cell: &str) -> Option<Label> {
    let (label, note) = cell.split_once(['(', '（']).unwrap_or((cell, ""));
    let is_reading = ["かな", "がな", "カナ", "ガナ", "ローマ字"]
        .iter()
        .any(|word| note.contains(word));
    if is_reading {
        return None;
    }
    let key = get_word_key(label);
    [
        (FULL_NAME_LABELS, Label::FullName),
        (ALTERNATIVE_NAME_LABELS, Label::AlternativeName),
        (FAMILY_NAME_LABELS, Label::FamilyName),
        (GIVEN_NAME_LABELS, Label::GivenName),
        (GENDER_LABELS, Label::Gender),
    ]
    .into_iter()
    .find_map(|(words, label)| contains_word(words, &key).then_some(label))
}

/// Whether `cell` labels a column that the import does not read.
pub fn is_detail_label(cell: &str) -> bool {
    contains_word(DETAIL_LABELS, &get_word_key(cell))
}

pub fn parse_gender(text: &str) -> Option<Gender> {
    let key = get_word_key(text);
    [
        (MALE_WORDS, Gender::Male),
        (FEMALE_WORDS, Gender::Female),
        (UNSPECIFIED_WORDS, Gender::Unspecified),
    ]
    .into_iter()
    .find_map(|(words, gender)| contains_word(words, &key).then_some(gender))
}

/// Whether `text` is a title, note or total, such as `【名簿】` or `Total: 45`.
pub fn is_heading(text: &str) -> bool {
    let is_label = |word: &str| parse_label(word).is_some();
    let is_heading_word = |word: &str| contains_word(HEADING_WORDS, &get_word_key(word));
    let words: Vec<_> = text
        .split(|character: char| !character.is_alphabetic())
        .filter(|word| !word.is_empty())
        .collect();

    !words.is_empty()
        && (text.starts_with(['※', '#', '`'])
            || get_word_key(text) == "no"
            || (text.starts_with('【') && text.ends_with('】'))
            || HEADING_PARTS.split(' ').any(|part| text.contains(part))
            || (GROUP_WORDS.iter().any(|word| text.contains(word))
                && !text.ends_with(char::is_numeric))
            || words
                .iter()
                .any(|word| word.ends_with("リスト") || is_heading_word(word))
            || (words.iter().all(|word| is_label(word)) && !text.ends_with(char::is_numeric)))
}

/// Returns a key that is equal for spellings that differ only in width, case or spaces.
pub fn get_comparison_key(text: &str) -> String {
    text.nfkc()
        .filter(|character| !character.is_whitespace())
        .flat_map(char::to_lowercase)
        .collect()
}

/// Returns the comparison key of `text` without punctuation: `【男性】` gives `男性`.
fn get_word_key(text: &str) -> String {
    get_comparison_key(text)
        .chars()
        .filter(|character| character.is_alphanumeric() || matches!(character, '♂' | '♀'))
        .collect()
}

fn contains_word(words: &str, key: &str) -> bool {
    words.split_whitespace().any(|word| word == key)
}
