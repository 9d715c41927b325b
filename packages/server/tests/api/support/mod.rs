//! Builders and clients that the tests share. They work through the API, as the app does.

mod app;
mod club;
mod game;
mod lock;
mod socket;
mod user;
mod visitor;

pub use app::TestApp;
pub use club::{TestClub, TestMember, TestSession};
pub use game::{TestCourt, collect_values};
pub use lock::wait_until_statement_is_blocked;
pub use socket::TestSocket;
pub use user::{ResponseExt, TestUser, get_id};
