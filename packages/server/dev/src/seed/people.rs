//! The invented people of the seed.

use hanewa_server::enums::Gender::{self, Female, Male};
use serde_json::json;

use super::client::Client;

#[derive(Clone)]
pub struct Person {
    pub client: Client,
    /// The true level on the rating scale, which decides the seeded games.
    pub strength: i32,
}

/// Email user name, display name, gender, strength, and the avatar as hair, hair colour, skin,
/// outfit and parts.
type Profile = (&'static str, &'static str, Gender, i32, &'static str);

pub const ORGANISER_INDEX: usize = 0;
pub const MEMBER_INDEX: usize = 1;

#[rustfmt::skip]
const PROFILES: [Profile; 22] = [
    ("organiser", "美咲", Female, 1750, "ponytail darkBrown fair tealJersey headband"),
    ("member", "健太", Male, 1550, "spiky black medium blueJersey"),
    ("yui", "結衣", Female, 1400, "bob black light roseJersey"),
    ("sho", "翔", Male, 1650, "side brown medium amberJersey roundGlasses"),
    ("aoi", "葵", Female, 1250, "long chestnut light violetTee"),
    ("daisuke", "大輔", Male, 1900, "short black tan orangeHoodie"),
    ("hina", "陽菜", Female, 1600, "bun darkBrown fair greenTrackJacket"),
    ("ren", "蓮", Male, 1500, "curly black brown blackJersey"),
    ("takuya", "拓也", Male, 1300, "short gray fair navyPolo squareGlasses"),
    ("mei", "芽衣", Female, 1100, "bob caramel light amberJersey hairClip"),
    ("yuto", "悠斗", Male, 1950, "center black fair roseJersey headband"),
    ("rin", "凛", Female, 2100, "long black medium blackJersey roundGlasses"),
    ("kaito", "海斗", Male, 1450, "buzz black tan whitePolo towel"),
    ("sakura", "さくら", Female, 1200, "pixie chestnut light whitePolo freckles"),
    ("makoto", "誠", Male, 1500, "bald gray medium greenTrackJacket beard"),
    ("nanami", "七海", Female, 1350, "ponytail blond light blueJersey"),
    ("kumiko", "久美子", Female, 1700, "pixie darkBrown fair navyPolo racket"),
    ("hiroshi", "浩", Male, 1600, "side white medium tealJersey squareGlasses"),
    ("emma", "Emma", Female, 1450, "bun blond light orangeHoodie"),
    ("ryo", "亮", Male, 1300, "spiky brown fair violetTee"),
    ("chihiro", "千尋", Female, 1500, "long darkBrown fair tealJersey towel"),
    ("naoki", "直樹", Male, 1800, "curly darkBrown medium whitePolo"),
];

pub const VISITOR_PROFILE: Profile = (
    "visitor",
    "彩花",
    Female,
    1500,
    "bob brown fair greenTrackJacket hairClip",
);
pub const APPLICANT_PROFILE: Profile = (
    "haruto",
    "陽翔",
    Male,
    1500,
    "center chestnut light blueJersey racket",
);

pub async fn create_members(anonymous: &Client) -> anyhow::Result<Vec<Person>> {
    let mut people = Vec::new();
    for profile in PROFILES {
        people.push(create_person(anonymous, profile).await?);
    }
    Ok(people)
}

pub async fn create_person(anonymous: &Client, profile: Profile) -> anyhow::Result<Person> {
    let (user_name, display_name, gender, strength, avatar) = profile;
    let keys: Vec<_> = avatar.split(' ').collect();
    let avatar = json!({ "hair": keys[0], "hairColor": keys[1], "skin": keys[2], "outfit": keys[3], "parts": keys[4..] });

    let client = anonymous
        .sign_in(&format!("{user_name}@example.com"))
        .await?;
    client
        .patch(
            "/me",
            json!({ "displayName": display_name, "gender": gender, "avatar": avatar }),
        )
        .await?;
    Ok(Person { client, strength })
}
