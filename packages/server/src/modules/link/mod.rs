//! The HTTPS addresses that organisers share in group chats, and the files that let the phone
//! open them in the app.

mod association;
pub mod page;
