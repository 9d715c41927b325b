//! Japan's 47 prefectures, and the spellings that people type for them.

use std::{collections::HashMap, sync::LazyLock};

use serde::{Deserialize, Deserializer, Serialize, de};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

const CATALOGUE_JSON: &str = include_str!("../../shared/prefectures.json");

/// Each administrative suffix in kanji, hiragana and Latin letters.
const SUFFIXES: [(char, &str, &str); 3] = [
    ('都', "と", "to"),
    ('府', "ふ", "fu"),
    ('県', "けん", "ken"),
];
const KATAKANA_TO_HIRAGANA_OFFSET: u32 = 0x60;

/// A key of `prefectures.json`, such as `tokyo`. Requests may also spell it 東京, 東京都, とうきょう or Tokyo.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
#[schema(example = "tokyo")]
pub struct Prefecture(String);

impl Prefecture {
    pub fn parse(spelling: &str) -> Option<Self> {
        PREFECTURES_BY_SPELLING
            .get(&normalize_spelling(spelling))
            .cloned()
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl<'de> Deserialize<'de> for Prefecture {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Self::parse(&String::deserialize(deserializer)?)
            .ok_or_else(|| de::Error::custom("expected one of the 47 prefectures of Japan"))
    }
}

#[derive(Deserialize)]
struct CatalogueEntry {
    key: String,
    name: String,
    /// The hiragana reading, without the administrative suffix.
    reading: String,
}

static PREFECTURES_BY_SPELLING: LazyLock<HashMap<String, Prefecture>> = LazyLock::new(|| {
    parse_catalogue()
        .iter()
        .flat_map(|entry| {
            list_spellings(entry)
                .into_iter()
                .map(|spelling| (normalize_spelling(&spelling), Prefecture(entry.key.clone())))
        })
        .collect()
});

#[expect(
    clippy::expect_used,
    reason = "the file is compiled in, and a test parses it"
)]
fn parse_catalogue() -> Vec<CatalogueEntry> {
    serde_json::from_str(CATALOGUE_JSON).expect("the bundled prefectures.json is valid")
}

fn list_spellings(CatalogueEntry { key, name, reading }: &CatalogueEntry) -> Vec<String> {
    let mut spellings = vec![
        name.clone(),
        reading.clone(),
        key.clone(),
        format!("{key} prefecture"),
    ];
    for (kanji, hiragana, latin) in SUFFIXES {
        if let Some(short_name) = name.strip_suffix(kanji) {
            spellings.extend([
                short_name.to_owned(),
                format!("{reading}{hiragana}"),
                format!("{key}{latin}"),
            ]);
        }
    }
    spellings
}

/// Folds width, case, katakana, separators and the romanisations of a long "o" (ō, ô, ou, oo, oh).
fn normalize_spelling(spelling: &str) -> String {
    let folded: String = spelling
        .nfkc()
        .flat_map(char::to_lowercase)
        .filter(|character| character.is_alphabetic())
        .map(|character| match character {
            'ō' | 'ô' => 'o',
            'ァ'..='ヶ' => char::from_u32(u32::from(character) - KATAKANA_TO_HIRAGANA_OFFSET)
                .unwrap_or(character),
            _ => character,
        })
        .collect();
    folded
        .replace("ou", "o")
        .replace("oo", "o")
        .replace("oh", "o")
        .replace("mm", "nm")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_key(spelling: &str) -> Option<String> {
        Prefecture::parse(spelling).map(|prefecture| prefecture.0)
    }

    #[test]
    fn every_spelling_of_all_47_prefectures_resolves_to_its_own_key() {
        let catalogue = parse_catalogue();

        assert_eq!(catalogue.len(), 47);
        for entry in catalogue {
            for spelling in list_spellings(&entry) {
                assert_eq!(
                    parse_key(&spelling).as_ref(),
                    Some(&entry.key),
                    "{spelling}"
                );
            }
        }
    }

    #[test]
    fn accepts_any_script_width_and_romanisation() {
        let spellings = [
            "東京",
            "東京都",
            "とうきょう",
            "トウキョウト",
            "ﾄｳｷｮｳ",
            "Tokyo",
            "ＴＯＫＹＯ",
            "Tōkyō-to",
            "toukyou",
            "　東京 ",
        ];

        for spelling in spellings {
            assert_eq!(parse_key(spelling).as_deref(), Some("tokyo"), "{spelling}");
        }
    }

    #[test]
    fn does_not_read_the_last_character_of_kyoto_as_a_suffix() {
        assert_eq!(parse_key("京都").as_deref(), Some("kyoto"));
        assert_eq!(parse_key("京"), None);
    }

    #[test]
    fn rejects_cities_and_blank_text() {
        assert_eq!(parse_key("横浜"), None);
        assert_eq!(parse_key(" "), None);
    }
}
