use rand::seq::IndexedRandom;

/// Without 0, O, 1, I and L, which are confused when a code is read aloud or copied by hand.
const ALPHABET: &[u8] = b"ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 8;

pub fn generate_invite_code() -> String {
    ALPHABET
        .choose_iter(&mut rand::rng())
        .into_iter()
        .flatten()
        .take(CODE_LENGTH)
        .map(|&byte| char::from(byte))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::text::normalize_code;

    #[test]
    fn generates_eight_characters_in_normalized_form() {
        let code = generate_invite_code();

        assert_eq!(code.len(), 8);
        assert_eq!(normalize_code(&code), code);
    }

    #[test]
    fn generates_no_ambiguous_characters() {
        let codes: String = (0..200).map(|_| generate_invite_code()).collect();

        assert!(!codes.contains(['0', 'O', '1', 'I', 'L']));
    }
}
