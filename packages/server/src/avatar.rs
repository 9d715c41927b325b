//! Avatars, checked against the catalogue that the app draws from.

use std::borrow::Cow;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{AppError, AppResult};

// The keys of a decoded avatar borrow from the catalogue, which spares a roster 200 allocations.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Avatar {
    pub hair: Cow<'static, str>,
    pub hair_color: Cow<'static, str>,
    pub skin: Cow<'static, str>,
    pub outfit: Cow<'static, str>,
    pub parts: Vec<Cow<'static, str>>,
}

/// The first option of each layer is its free default.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Catalogue {
    hair: Vec<LayerOption>,
    hair_color: Vec<LayerOption>,
    skin: Vec<LayerOption>,
    outfit: Vec<LayerOption>,
    parts: Vec<LayerOption>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LayerOption {
    key: String,
    is_pro: bool,
}

#[expect(
    clippy::expect_used,
    reason = "the file is compiled in, and every sign-in test parses it"
)]
static CATALOGUE: LazyLock<Catalogue> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../shared/avatar-parts.json"))
        .expect("avatar-parts.json matches `Catalogue`")
});

impl Default for Avatar {
    fn default() -> Self {
        Self::decode("", false)
    }
}

impl Avatar {
    /// The stored form. Rosters read many avatars, and text costs less than a composite or JSON.
    pub fn encode(&self) -> String {
        let layers = [&self.hair, &self.hair_color, &self.skin, &self.outfit];
        let keys: Vec<&str> = layers
            .into_iter()
            .chain(&self.parts)
            .map(Cow::as_ref)
            .collect();
        keys.join(" ")
    }

    /// The avatar as it is shown. After a lapse, PRO keys stay stored but give way to defaults.
    pub fn decode(stored: &str, is_pro: bool) -> Self {
        let mut keys = stored.split_ascii_whitespace();
        let mut decode_layer = |options: &'static [LayerOption]| {
            keys.next()
                .and_then(|key| find_visible_key(key, options, is_pro))
                .or_else(|| options.first().map(|option| Cow::from(&option.key)))
                .unwrap_or_default()
        };
        Self {
            hair: decode_layer(&CATALOGUE.hair),
            hair_color: decode_layer(&CATALOGUE.hair_color),
            skin: decode_layer(&CATALOGUE.skin),
            outfit: decode_layer(&CATALOGUE.outfit),
            parts: keys
                .filter_map(|key| find_visible_key(key, &CATALOGUE.parts, is_pro))
                .collect(),
        }
    }

    /// Refuses keys that the catalogue lacks, and PRO keys unless `is_pro`.
    pub fn validate(&self, is_pro: bool) -> AppResult<()> {
        if self.parts.len() > CATALOGUE.parts.len() {
            let message = format!("avatar.parts has more than {} keys", CATALOGUE.parts.len());
            return Err(AppError::invalid_field("avatar", "invalid", message));
        }
        let layers = [
            (&self.hair, &CATALOGUE.hair),
            (&self.hair_color, &CATALOGUE.hair_color),
            (&self.skin, &CATALOGUE.skin),
            (&self.outfit, &CATALOGUE.outfit),
        ];
        let parts = self.parts.iter().map(|key| (key, &CATALOGUE.parts));
        for (key, options) in layers.into_iter().chain(parts) {
            let option = options
                .iter()
                .find(|option| option.key == *key)
                .ok_or_else(|| {
                    AppError::invalid_field(
                        "avatar",
                        "invalid",
                        format!("unknown avatar key {key:?}"),
                    )
                })?;
            if option.is_pro && !is_pro {
                let message = format!("avatar key {key:?} requires PRO");
                return Err(AppError::forbidden("pro_required", message));
            }
        }
        Ok(())
    }
}

fn find_visible_key(
    key: &str,
    options: &'static [LayerOption],
    is_pro: bool,
) -> Option<Cow<'static, str>> {
    let option = options.iter().find(|option| option.key == key)?;
    (is_pro || !option.is_pro).then(|| Cow::from(&option.key))
}
