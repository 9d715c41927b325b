//! Avatars, checked against the catalogue that the app draws from.

use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{AppError, AppResult};

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Avatar {
    pub hair: String,
    pub hair_color: String,
    pub skin: String,
    pub outfit: String,
    pub parts: Vec<String>,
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

static CATALOGUE: LazyLock<Catalogue> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../shared/avatar-parts.json"))
        .expect("avatar-parts.json matches `Catalogue`")
});

impl Default for Avatar {
    fn default() -> Self {
        Self {
            hair: CATALOGUE.hair[0].key.clone(),
            hair_color: CATALOGUE.hair_color[0].key.clone(),
            skin: CATALOGUE.skin[0].key.clone(),
            outfit: CATALOGUE.outfit[0].key.clone(),
            parts: Vec::new(),
        }
    }
}

impl Avatar {
    /// The stored form. Rosters read many avatars, and text costs less than a composite or JSON.
    pub fn encode(&self) -> String {
        let layers = [&self.hair, &self.hair_color, &self.skin, &self.outfit];
        let keys: Vec<&str> = layers
            .into_iter()
            .chain(&self.parts)
            .map(String::as_str)
            .collect();
        keys.join(" ")
    }

    pub fn decode(stored: &str) -> Self {
        let mut keys = stored.split(' ').map(str::to_owned);
        Self {
            hair: keys.next().unwrap_or_default(),
            hair_color: keys.next().unwrap_or_default(),
            skin: keys.next().unwrap_or_default(),
            outfit: keys.next().unwrap_or_default(),
            parts: keys.collect(),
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

    /// The avatar as it is shown. After a lapse, PRO keys stay stored but give way to defaults.
    pub fn into_visible(mut self, is_pro: bool) -> Self {
        if is_pro {
            return self;
        }
        for (key, options) in [
            (&mut self.hair, &CATALOGUE.hair),
            (&mut self.hair_color, &CATALOGUE.hair_color),
            (&mut self.skin, &CATALOGUE.skin),
            (&mut self.outfit, &CATALOGUE.outfit),
        ] {
            if is_pro_key(key, options) {
                key.clone_from(&options[0].key);
            }
        }
        self.parts.retain(|key| !is_pro_key(key, &CATALOGUE.parts));
        self
    }
}

fn is_pro_key(key: &str, options: &[LayerOption]) -> bool {
    options
        .iter()
        .any(|option| option.is_pro && option.key == key)
}
