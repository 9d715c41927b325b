//! The title catalogue, read from the file that the app also bundles.

use std::sync::LazyLock;

use serde::Deserialize;

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum TitleMetric {
    GameCount,
    WinCount,
    LongestWinStreak,
    UpsetWinCount,
    SessionCount,
    PartnerCount,
    MixedWinCount,
    DeuceWinCount,
    MaxGamesInSession,
    WideMarginWinCount,
    CapPointWinCount,
    LongestEndedLossStreak,
    MaxWinsWithPartner,
    CloseLossCount,
    LongestAlternatingStreak,
}

/// A title holds while the player's value of `metric` is at least `threshold`.
#[derive(Debug, Deserialize)]
pub struct Title {
    pub key: &'static str,
    pub metric: TitleMetric,
    pub threshold: i32,
    pub hidden: bool,
}

#[expect(
    clippy::expect_used,
    reason = "the catalogue is bundled, and the tests parse it"
)]
pub static TITLES: LazyLock<Vec<Title>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../../../shared/titles.json"))
        .expect("titles.json must be an array of titles with known metrics")
});
