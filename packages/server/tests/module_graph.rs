//! Keeps the imports between the modules of `src/` and `src/modules/` free of cycles.

// A failed `unwrap` in a test helper is the failure report.
#![allow(clippy::unwrap_used)]

use std::collections::{BTreeMap, BTreeSet};
use std::fs;
use std::path::Path;

/// The imports of each module. A feature is named with its parent, as `modules::board`.
type ModuleGraph = BTreeMap<String, BTreeSet<String>>;

fn read_module_graph() -> ModuleGraph {
    let source_directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("src");
    let mut graph = ModuleGraph::new();
    for (directory, prefix) in [("", ""), ("modules", "modules::")] {
        for entry in fs::read_dir(source_directory.join(directory)).unwrap() {
            let path = entry.unwrap().path();
            let name = format!("{prefix}{}", path.file_stem().unwrap().display());
            let mut imports = parse_imports(&read_source(&path));
            imports.remove(&name);
            graph.insert(name, imports);
        }
    }
    graph
}

/// The text of a file, or of every file under a directory.
fn read_source(path: &Path) -> String {
    if path.is_file() {
        return fs::read_to_string(path).unwrap();
    }
    fs::read_dir(path)
        .unwrap()
        .map(|entry| read_source(&entry.unwrap().path()))
        .collect()
}

/// The modules that the `crate::` paths of `source` lead to.
fn parse_imports(source: &str) -> BTreeSet<String> {
    let mut imports = BTreeSet::new();
    for path in source.split("crate::").skip(1) {
        let (prefix, path) = path
            .strip_prefix("modules::")
            .map_or(("", path), |feature_path| ("modules::", feature_path));
        let paths = match path.strip_prefix('{') {
            Some(group) => group.split(';').next().unwrap().split(',').collect(),
            None => vec![path],
        };
        for path in paths {
            let mut segments = path
                .trim_start()
                .split(|character: char| !character.is_alphanumeric() && character != '_');
            imports.insert(format!("{prefix}{}", segments.next().unwrap()));
        }
    }
    imports
}

fn list_modules_in_cycles(graph: &ModuleGraph) -> Vec<&String> {
    let imports_itself = |module: &&String| {
        let mut reached = BTreeSet::new();
        let mut pending = vec![*module];
        while let Some(current) = pending.pop() {
            let imports = graph.get(current).into_iter().flatten();
            pending.extend(imports.filter(|import| reached.insert(*import)));
        }
        reached.contains(module)
    };
    graph.keys().filter(imports_itself).collect()
}

#[test]
fn server_has_no_import_cycle() {
    let graph = read_module_graph();

    let modules = list_modules_in_cycles(&graph);

    assert!(
        modules.is_empty(),
        "these modules import each other: {modules:?}"
    );
}

#[test]
fn detects_a_cycle_through_plain_and_grouped_imports() {
    let sources = [
        ("jobs", "use crate::modules::{board, due};"),
        ("modules::due", "use crate::state::AppState;"),
        ("state", "use crate::jobs;"),
        ("server", "use crate::jobs;"),
    ];
    let graph = ModuleGraph::from(
        sources.map(|(module, source)| (module.to_owned(), parse_imports(source))),
    );

    assert_eq!(
        list_modules_in_cycles(&graph),
        ["jobs", "modules::due", "state"]
    );
}
