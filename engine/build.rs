fn main() {
    println!("cargo::rerun-if-changed=build.rs");
    if std::env::var("CARGO_CFG_TARGET_OS").is_ok_and(|os| os == "android") {
        // Phones with 16 KB pages refuse a library that is aligned for 4 KB.
        println!("cargo::rustc-link-arg=-Wl,-z,max-page-size=16384");
    }
}
