pub mod page;
pub mod router;
