//! The terms of use and the privacy policy.

pub mod page;
