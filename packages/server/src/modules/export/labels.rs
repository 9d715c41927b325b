//! The words that exports use for enum and boolean values.

use crate::enums::{Gender, Language, MemberRole, PaymentMethod, ReplyState};

pub fn format_gender(gender: Gender, language: Language) -> &'static str {
    match gender {
        Gender::Male => language.select("男性", "Male"),
        Gender::Female => language.select("女性", "Female"),
        Gender::Unspecified => "",
    }
}

pub fn format_role(role: MemberRole, language: Language) -> &'static str {
    match role {
        MemberRole::Owner => language.select("代表", "Owner"),
        MemberRole::Admin => language.select("幹事", "Admin"),
        MemberRole::Member => language.select("メンバー", "Member"),
        MemberRole::Visitor => language.select("ビジター", "Visitor"),
    }
}

pub fn format_reply(state: ReplyState, language: Language) -> &'static str {
    match state {
        ReplyState::Attending => language.select("参加", "Attending"),
        ReplyState::Undecided => language.select("未定", "Undecided"),
        ReplyState::Absent => language.select("不参加", "Not attending"),
        ReplyState::Waitlisted => language.select("キャンセル待ち", "Waitlisted"),
        ReplyState::PendingVisitor => language.select("承認待ち", "Awaiting approval"),
        ReplyState::Rejected => language.select("見送り", "Declined"),
    }
}

pub fn format_method(method: Option<PaymentMethod>, language: Language) -> &'static str {
    match method {
        Some(PaymentMethod::Cash) => language.select("現金", "Cash"),
        Some(PaymentMethod::Paypay) => "PayPay",
        None => "",
    }
}

pub fn format_presence(is_present: bool, language: Language) -> &'static str {
    if is_present {
        language.select("あり", "Yes")
    } else {
        language.select("なし", "No")
    }
}
