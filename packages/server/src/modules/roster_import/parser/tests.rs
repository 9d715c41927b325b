use proptest::prelude::*;

use super::*;
use Gender::{Female, Male, Unspecified};

const NAMES: [&str; 3] = ["山田 太郎", "佐藤 花子", "髙橋 健"];

#[track_caller]
fn assert_entries(text: &str, expected: &[(&str, Gender)]) {
    let roster = parse_roster(text).unwrap();
    let actual: Vec<_> = roster
        .entries
        .iter()
        .map(|entry| (entry.display_name.as_str(), entry.gender))
        .collect();
    assert_eq!(actual, expected, "text: {text:?}");
}

#[track_caller]
fn assert_members_with_gender(text: &str) {
    assert_entries(
        text,
        &[(NAMES[0], Male), (NAMES[1], Female), (NAMES[2], Male)],
    );
}

#[track_caller]
fn assert_members_without_gender(text: &str) {
    assert_entries(text, &NAMES.map(|name| (name, Unspecified)));
}

fn get_skipped_rows(text: &str) -> Vec<(usize, SkipCause)> {
    let roster = parse_roster(text).unwrap();
    roster
        .skipped_rows
        .iter()
        .map(|row| (row.row_number, row.cause))
        .collect()
}

#[test]
fn reads_one_name_per_line() {
    assert_members_without_gender("山田 太郎\n佐藤 花子\n髙橋 健\n");
}

#[test]
fn strips_list_numbers() {
    assert_members_without_gender("1. 山田 太郎\n2. 佐藤 花子\n\n３．髙橋 健");
    assert_members_without_gender("①山田 太郎\n(2) 佐藤 花子\n3、髙橋 健");
}

#[test]
fn strips_bullets_and_mentions() {
    assert_members_without_gender("・山田 太郎\n- 佐藤 花子\n@髙橋 健");
}

#[test]
fn reads_several_names_on_one_line() {
    assert_members_without_gender("山田 太郎、佐藤 花子、髙橋 健");
    assert_members_without_gender("山田 太郎, 佐藤 花子, 髙橋 健");
    assert_members_without_gender("参加者：山田 太郎、佐藤 花子\n髙橋 健");
}

#[test]
fn reads_gender_after_name() {
    assert_members_with_gender("山田 太郎（男）\n佐藤 花子　女性\n髙橋 健 (M)");
    assert_members_with_gender("山田 太郎♂\n佐藤 花子 / 女\n髙橋 健、男");
}

#[test]
fn keeps_name_endings_that_resemble_a_gender() {
    assert_entries(
        "鈴木 和男\nJohn M",
        &[("鈴木 和男", Unspecified), ("John M", Unspecified)],
    );
}

#[test]
fn applies_gender_heading_to_following_names() {
    assert_entries(
        "【男性】2名\n山田\n髙橋\n女性：佐藤、鈴木",
        &[
            ("山田", Male),
            ("髙橋", Male),
            ("佐藤", Female),
            ("鈴木", Female),
        ],
    );
}

#[test]
fn reads_numbered_placeholder_names() {
    assert_entries(
        "Player 1\nメンバー2\n選手300",
        &[
            ("Player 1", Unspecified),
            ("メンバー2", Unspecified),
            ("選手300", Unspecified),
        ],
    );
}

#[test]
fn keeps_names_that_contain_a_reserved_word() {
    assert_entries(
        "クリストファー\nHa Na",
        &[("クリストファー", Unspecified), ("Ha Na", Unspecified)],
    );
}

#[test]
fn skips_total_row_of_table() {
    assert_entries(
        "区分,氏名\nメンバー,山田\n合計,1人",
        &[("山田", Unspecified)],
    );
}

#[test]
fn reads_spreadsheet_clipboard() {
    assert_members_with_gender("名前\t性別\r\n山田 太郎\t男\r\n佐藤 花子\t女\r\n髙橋 健\t男\r\n");
}

#[test]
fn reads_english_header_in_any_column_order() {
    assert_members_with_gender(
        "\u{FEFF}Gender,Name\nM,\"山田 太郎\"\nfemale,佐藤 花子\nMALE,髙橋 健",
    );
}

#[test]
fn infers_columns_without_header() {
    assert_members_with_gender("山田 太郎;男\n佐藤 花子;女\n髙橋 健;男");
    assert_members_with_gender("A001，男，山田 太郎\nA002，女，佐藤 花子\nA003，男，髙橋 健");
}

#[test]
fn skips_title_above_table_without_header() {
    assert_members_with_gender("サンデーシャトル,\n,\n山田 太郎,男\n佐藤 花子,女\n髙橋 健,男");
    assert_members_with_gender("```csv\n山田 太郎,男\n佐藤 花子,女\n髙橋 健,男\n```");
}

#[test]
fn recognises_header_with_unknown_name_label_by_another_label() {
    assert_members_with_gender("あだ名,区分\n山田 太郎,男\n佐藤 花子,女\n髙橋 健,男");
}

#[test]
fn recognises_header_with_unknown_name_label_by_its_number_column() {
    assert_members_without_gender("No.,プレイヤー\n1,山田 太郎\n2,佐藤 花子\n3,髙橋 健");
}

#[test]
fn recognises_header_with_unknown_name_label_below_group_labels() {
    assert_members_with_gender("基本,詳細\nあだ名,区分\n山田 太郎,男\n佐藤 花子,女\n髙橋 健,男");
}

#[test]
fn recognises_header_with_unknown_name_label_below_a_separator_line() {
    assert_members_without_gender("sep=,\nNo.,プレイヤー\n1,山田 太郎\n2,佐藤 花子\n3,髙橋 健");
}

#[test]
fn keeps_first_row_that_has_only_unknown_words() {
    assert_entries(
        "山田,未記入\n佐藤,女",
        &[("山田", Unspecified), ("佐藤", Female)],
    );
}

#[test]
fn keeps_first_row_whose_answer_is_no() {
    assert_entries(
        "Ken,No\nAoi,Yes",
        &[("Ken", Unspecified), ("Aoi", Unspecified)],
    );
}

#[test]
fn reads_single_table_row() {
    assert_entries("1\t山田 太郎\t男", &[(NAMES[0], Male)]);
}

#[test]
fn ignores_title_blank_rows_and_other_columns() {
    assert_members_with_gender(
        "サンデーシャトル 名簿 2027年度\t\t\t\n\t\t\t\nNo.\t氏名\tふりがな\t性別\n\
         1\t山田　太郎\tやまだ たろう\t男性\n2\t佐藤　花子 \tさとう はなこ\t女性\n\t\t\t\n\
         3\t髙橋　健\tたかはし けん\t男性\n",
    );
}

#[test]
fn prefers_name_column_to_its_reading() {
    assert_entries(
        "氏名（カナ）,氏名（漢字）\nヤマダ,山田",
        &[("山田", Unspecified)],
    );
}

#[test]
fn joins_family_and_given_name_columns() {
    assert_members_with_gender("姓,名,性別\n山田,太郎,男\n佐藤,花子,女\n髙橋,健,男");
}

#[test]
fn reads_blocks_side_by_side() {
    assert_members_with_gender("氏名,性別,氏名,性別\n山田 太郎,男,佐藤 花子,女\n髙橋 健,男,,");
}

#[test]
fn reads_one_column_per_gender() {
    assert_members_with_gender("男子\t女子\n山田 太郎\t佐藤 花子\n髙橋 健\t");
}

#[test]
fn ignores_repeated_header() {
    assert_members_with_gender("名前,性別\n山田 太郎,男\n名前,性別\n佐藤 花子,女\n髙橋 健,男");
}

#[test]
fn reads_row_whose_role_cell_resembles_a_header() {
    assert_members_with_gender(
        "氏名,性別,役割\n山田 太郎,男,代表\n佐藤 花子,女,メンバー\n髙橋 健,男,メンバー",
    );
}

#[test]
fn keeps_compatibility_ideographs_as_typed() {
    assert_entries(
        "\u{FA19}田 山\u{FA11}",
        &[("\u{FA19}田 山\u{FA11}", Unspecified)],
    );
}

#[test]
fn composes_separate_voicing_marks() {
    assert_entries("やまた\u{3099}", &[("やまだ", Unspecified)]);
}

#[test]
fn flags_ignored_text_columns_without_header() {
    assert!(
        parse_roster("山田\t太郎\n佐藤\t花子")
            .unwrap()
            .has_ignored_columns
    );
}

#[test]
fn reports_unknown_gender_and_keeps_member() {
    let roster = parse_roster("名前,性別\n山田,2").unwrap();
    assert_eq!(roster.entries[0].unknown_gender.as_deref(), Some("2"));
}

#[test]
fn counts_blank_lines_and_multiline_cells_in_row_numbers() {
    let roster = parse_roster("名前,備考\r\n\r\n山田,\"a\r\nb\"\r\n\r\n\r\n佐藤,").unwrap();
    let row_numbers: Vec<_> = roster
        .entries
        .iter()
        .map(|entry| entry.row_number)
        .collect();
    assert_eq!(row_numbers, [3, 7]);
}

#[test]
fn skips_titles_and_totals_as_headings() {
    assert_eq!(
        get_skipped_rows("【日曜の部】\n山田\n合計 1名"),
        [(1, SkipCause::Heading), (3, SkipCause::Heading)]
    );
}

#[test]
fn skips_row_without_name() {
    assert_eq!(
        get_skipped_rows("名前,性別\n山田,男\n,女"),
        [(3, SkipCause::MissingName)]
    );
}

#[test]
fn skips_name_over_40_characters() {
    let text = format!("{}\n{}", "𠮷".repeat(40), "𠮷".repeat(41));
    assert_eq!(get_skipped_rows(&text), [(2, SkipCause::NameTooLong)]);
}

#[test]
fn skips_name_with_control_or_replacement_characters() {
    assert_eq!(
        get_skipped_rows("山\0田\n佐\u{FFFD}"),
        [
            (1, SkipCause::InvalidCharacters),
            (2, SkipCause::InvalidCharacters)
        ]
    );
}

#[test]
fn reports_quote_that_consumes_following_rows() {
    assert_eq!(
        get_skipped_rows("名前,備考\n山田,\"初心者\n佐藤,経験者"),
        [(2, SkipCause::UnclosedQuote)]
    );
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: proptest::test_runner::RngSeed::Fixed(1),
        ..ProptestConfig::default()
    })]

    #[test]
    fn yields_only_storable_names(text in "([\t\r\n,;\"、 　（）:1①♂男女名前山a\\x00]|\\PC){0,80}") {
        for entry in parse_roster(&text).unwrap().entries {
            prop_assert!((1..=40).contains(&entry.display_name.chars().count()));
            prop_assert!(!entry.display_name.contains(char::is_control));
        }
    }
}
