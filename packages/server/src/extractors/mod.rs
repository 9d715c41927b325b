//! Request extractors. A handler's signature states who may call it.

mod club;
mod connected;
mod input;
mod language;
mod session;
mod user;

pub use club::{ClubMember, ClubOrganiser, ClubOwner, ProOrganiser, require_organiser_tools};
pub use connected::Connected;
pub use input::{ClientIp, MAX_BODY_BYTES, Path, Query, ValidJson};
pub use language::PreferredLanguage;
pub use session::{SessionOrganiser, SessionParticipant, SessionViewer};
pub use user::{AuthUser, ProUser};
